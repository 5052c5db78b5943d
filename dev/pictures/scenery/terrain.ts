import { alpha, darker, mix } from '../colour';
import {
  type Art,
  line,
  rect,
  series,
  shape,
  times,
  vertical,
  wash,
  WIDTH,
} from '../svg';
import { HORIZON, type Scene } from './light';

const duneRow = (
  { lit, random }: Scene,
  tallest: number,
  distance: number,
): Art =>
  times(3, index => {
    const x = 100 + index * 470 + random.integer(-130, 130);
    const height = random.integer(tallest * 0.6, tallest);
    const [top, foot] = [HORIZON - height, HORIZON + 12];
    const lee = `M${x + 460} ${foot}C${x + 240} ${foot - 20} ${x + 110} ${top + 20} ${x} ${top}`;
    return [
      shape(
        `${lee}C${x - 130} ${top + 6} ${x - 260} ${foot - 50} ${x - 520} ${foot}z`,
        vertical(lit('#f6bd74', distance), lit('#e39a55', distance)),
      ),
      shape(
        `${lee}c70 ${height * 0.4}-90 ${height * 0.5} 50 ${height + 12}z`,
        vertical(lit('#a9562f', distance), lit('#d0834a', distance)),
      ),
    ];
  });

export const dunes = (scene: Scene): Art => [
  duneRow(scene, 210, 0.55),
  duneRow(scene, 140, 0.25),
  duneRow(scene, 70, 0.05),
];

const ridge = (
  { lit, random }: Scene,
  tallest: number,
  distance: number,
): Art =>
  times(4, index => {
    const x = index * 370 + random.integer(-60, 140);
    const height = random.integer(tallest * 0.65, tallest);
    const slope = (reach: number, stray: number): string[] =>
      times(
        6,
        step =>
          `${x + Math.round((reach * (step + 1)) / 6) + random.integer(-stray, stray)} ${HORIZON + 4 - Math.round((height * (5 - step)) / 6)}`,
      );
    const east = `M${slope(340, 24).reverse().join(' ')} ${x} ${HORIZON - height}`;
    const foot = lit('#a07c68', distance + 0.2);
    return [
      shape(
        `${east} ${slope(-340, 24).join(' ')}z`,
        vertical(lit('#b98664', distance), foot),
      ),
      shape(
        `${east} ${slope(40, 34).join(' ')}z`,
        vertical(lit('#52404c', distance), foot),
      ),
    ];
  });

export const mountains = (scene: Scene): Art => [
  ridge(scene, 360, 0.6),
  ridge(scene, 220, 0.2),
];

const ripples = (
  { random }: Scene,
  top: number,
  depth: number,
  bend: number,
): string =>
  series(26, () => {
    const down = random.integer(6, depth);
    const length = random.integer(30, 70) + down / 2;
    return `M${random.integer(-40, WIDTH)} ${top + down}q${length / 2} ${-bend} ${length} 0t${length} 0`;
  });

export const sand = (scene: Scene): Art => [
  wash(
    vertical(
      scene.lit('#e6a25c', 0.05),
      scene.lit('#c47a42'),
      scene.lit('#6d3a2a'),
    ),
    HORIZON,
  ),
  line(ripples(scene, HORIZON + 30, 330, 9), '#4a1c0c22', 3),
];

export const water = (scene: Scene, top: number, reflected: Art = ''): Art => {
  const { light, lit } = scene;
  return [
    wash(
      vertical(
        mix(lit('#23b3c4'), light.horizon, 0.3),
        [lit('#12809f'), 0.25],
        lit('#0a2f52'),
      ),
      top,
    ),
    reflected,
    line(ripples(scene, top, 220, 0), alpha(light.horizon, 0.3), 2.5),
  ];
};

export const road = ({ lit }: Scene, top: number): Art => [
  wash(
    vertical(
      lit('#666a78', 0.25),
      [lit('#383b48', 0.06), 0.45],
      darker(lit('#30323e'), 0.5),
    ),
    top,
  ),
  rect(0, top, WIDTH, 16, lit('#e2d6c4', 0.1)),
  rect(0, top + 16, WIDTH, 9, lit('#dcdcdc')),
  line(
    series(10, index => `M${index * 124} ${top + 20.5}h62`),
    lit('#30323c'),
    9,
  ),
  shape(
    series(
      5,
      index => `M${index * 290 - 60} 752h160l${index * 6 - 9} 10h-164z`,
    ),
    alpha(lit('#ffffff'), 0.4),
  ),
];
