import type { Scene } from '../scenery/light';
import { corniche, desert, downtown, mountainPass } from '../scenery/places';
import type { Art } from '../svg';
import { type Car, ROAD_LEVEL } from './car';
import { dashboard } from './dashboard';
import { carFront } from './front';
import { showroom } from './showroom';
import { carCloseUp, carSide, CLOSE_UP_LEVEL } from './side';

const parked = (scene: Scene, car: Art, level = ROAD_LEVEL): Art =>
  scene.random.chance(0.18)
    ? showroom(scene, car, level)
    : [
        scene.random.pick([desert, downtown, corniche, mountainPass])(scene),
        car,
      ];

export const CAR_VIEWS = {
  left: (car, scene) => parked(scene, carSide(car, scene.light, 1)),
  right: (car, scene) => parked(scene, carSide(car, scene.light, -1)),
  front: (car, scene) => parked(scene, carFront(car, scene.light)),
  wheel: (car, scene) =>
    parked(scene, carCloseUp(car, scene.light), CLOSE_UP_LEVEL),
  dashboard,
} satisfies Record<string, (car: Car, scene: Scene) => Art>;

export type CarView = keyof typeof CAR_VIEWS;
