import type { Category } from '../../listing/category';
import { CAR_YARDSTICK } from './car';
import { PLATE_YARDSTICK } from './plate';
import { PROPERTY_YARDSTICK } from './property';
import type { Yardstick } from './yardstick';

export const YARDSTICKS: Record<Category, Yardstick> = {
  car: CAR_YARDSTICK,
  property: PROPERTY_YARDSTICK,
  number: PLATE_YARDSTICK,
};
