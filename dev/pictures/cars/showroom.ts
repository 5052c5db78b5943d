import { alpha, darker, glow, lighter } from '../colour';
import { HORIZON, type Scene } from '../scenery/light';
import {
  type Art,
  CENTRE,
  line,
  oval,
  reflection,
  series,
  stamp,
  vertical,
  wash,
} from '../svg';

const WALLS = [
  '#2c5fa8',
  '#1d7a7c',
  '#9a6a3c',
  '#6a4a9c',
  '#66707f',
  '#a04a4a',
];

const LIGHT_STRIPS = [
  series(9, index => `M${120 + index * 120} 110V${HORIZON}`),
  series(
    3,
    index =>
      `M${180 + index * 300} ${HORIZON}V290q0-110 120-170 120 60 120 170V${HORIZON}`,
  ),
  series(
    3,
    index => `M${330 - index * 95} ${HORIZON}a1 1 0 0 1 ${540 + index * 190} 0`,
  ),
  series(
    4,
    index =>
      `M${60 + index * 90} ${HORIZON}V${170 + index * 45}l80-80H${1060 - index * 90}l80 80V${HORIZON}`,
  ),
];

/** A lit studio, whose floor mirrors a car standing at `level`. */
export const showroom = ({ random }: Scene, car: Art, level: number): Art => {
  const wall = random.pick(WALLS);
  const strips = random.pick(LIGHT_STRIPS);
  const beam = lighter(wall, 0.7);
  return [
    wash(vertical(darker(wall, 0.75), [wall, 0.6])),
    glow(CENTRE, 430, 640, 400, beam, 0.6),
    line(strips, alpha(beam, 0.12), 22),
    line(strips, beam, 5),
    wash(vertical(darker(wall, 0.3), darker(wall, 0.8)), HORIZON),
    oval(CENTRE, level, 540, 66, alpha(beam, 0.25)),
    reflection(car, level, 0.22),
    wash(
      vertical(alpha(darker(wall, 0.85), 0), [darker(wall, 0.85), 0.8]),
      level,
    ),
    stamp(car),
  ];
};
