import type { LucideIcon } from 'lucide-react-native';
import Building2Icon from 'lucide-react-native/icons/building-2';
import CarFrontIcon from 'lucide-react-native/icons/car-front';
import HashIcon from 'lucide-react-native/icons/hash';
import type { FC } from 'react';
import { CATEGORIES, type Category } from '../../../domain/listing/category';
import { useWording } from '../../context/LocaleContext';
import { Segments } from '../common/Segments';

export const CATEGORY_ICONS: Record<Category, LucideIcon> = {
  property: Building2Icon,
  car: CarFrontIcon,
  number: HashIcon,
};

export const CategoryTabs: FC<{
  value: Category;
  onChange(category: Category): void;
}> = props => {
  const { t } = useWording();
  return (
    <Segments
      {...props}
      values={CATEGORIES}
      icons={CATEGORY_ICONS}
      labelOf={category => t(`fields.categories.${category}`)}
    />
  );
};
