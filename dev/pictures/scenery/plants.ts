import {
  type Art,
  disc,
  line,
  placed,
  series,
  shape,
  stamp,
  times,
  turned,
} from '../svg';
import type { Scene } from './light';

const LEAFLETS = 15;

const FROND =
  'M0 0Q60-44 124 6Q60-38 0 3z' +
  series(LEAFLETS, index => {
    const along = (index + 1.5) / (LEAFLETS + 1);
    const y = -84 * along * (1 - along) + 6 * along ** 2;
    const reach = Math.round(9 + 17 * Math.sin(along * Math.PI));
    return `M${Math.round(along * 120 - 4)} ${Math.round(y)}l18 ${Math.round(along * 16 - reach * 0.9)}L${Math.round(along * 120 + 4)} ${Math.round(y + 1)}l5 ${reach}z`;
  });

const fronds = (colour: string, angles: number[]): Art => {
  const frond = stamp(shape(FROND, colour));
  const half = stamp(angles.map(angle => turned(angle, frond)));
  return [half, turned(7, placed(0, 0, half, -0.95))];
};

/** A date palm about 380 tall at size 1. A negative size leans it the other way. */
export const palm = ({ lit }: Scene, x: number, y: number, size: number): Art =>
  placed(
    x,
    y,
    stamp([
      shape('M-12 0Q-10-160 14-290h13Q8-160 12 0z', lit('#7a583e')),
      shape('M3 0Q1-160 22-290h5Q8-160 12 0z', lit('#513a2c')),
      line(
        series(
          13,
          index =>
            `M${index ** 2 / 8 - 11} ${-20 - index * 20}l${21 - index / 2} 4`,
        ),
        lit('#45301f'),
        2,
      ),
      placed(20, -290, [
        fronds(lit('#1d5238'), [-52, -14, 24, 58]),
        fronds(lit('#3d8248'), [-70, -32, 4]),
      ]),
    ]),
    size,
  );

/** A bougainvillea about 120 wide. */
export const shrub = (
  { lit }: Scene,
  x: number,
  y: number,
  size: number,
): Art =>
  placed(
    x,
    y,
    stamp([
      shape(
        'M-58 0a24 24 0 0 1 12-40 30 30 0 0 1 50-18 26 26 0 0 1 38 20A22 22 0 0 1 58 0z',
        lit('#245c3c'),
      ),
      shape(
        'M-46-40a30 30 0 0 1 50-18q16 18-6 24-8 18-26 8-18 4-18-14z',
        lit('#3f8449'),
      ),
      times(13, index =>
        disc(
          ((index * 37) % 88) - 44,
          -12 - ((index * 17) % 44),
          3 + (index % 3),
          lit('#f0559a'),
        ),
      ),
    ]),
    size,
  );

/** Palms at both edges, which frame the subject between them. */
export const framingPalms = (scene: Scene, y: number): Art => {
  const { random } = scene;
  return [
    palm(scene, random.integer(20, 60), y, -0.75),
    palm(scene, random.integer(100, 150), y, random.between(0.95, 1.2)),
    palm(scene, random.integer(1055, 1100), y, -random.between(0.85, 1.15)),
    palm(scene, random.integer(1140, 1180), y, 0.68),
  ];
};
