import { type Art, line, series, WIDTH } from '../svg';
import { HORIZON, type Scene } from './light';
import { framingPalms } from './plants';
import { sky } from './sky';
import { farShore, skyline } from './skyline';
import { dunes, mountains, road, sand, water } from './terrain';

/** A whole backdrop, with clear ground in the middle for the subject. */
export type Place = (scene: Scene) => Art;

export const desert: Place = scene => [sky(scene), sand(scene), dunes(scene)];

export const downtown: Place = scene => [
  sky(scene),
  skyline(scene),
  road(scene, HORIZON),
];

export const mountainPass: Place = scene => [
  sky(scene),
  mountains(scene),
  road(scene, HORIZON),
];

export const foothills: Place = scene => [
  sky(scene),
  mountains(scene),
  sand(scene),
];

export const creek: Place = scene => [
  sky(scene),
  skyline(scene),
  water(scene, HORIZON),
];

export const bay: Place = scene => [
  sky(scene),
  farShore(scene),
  water(scene, HORIZON - 50),
];

export const corniche: Place = scene => [
  bay(scene),
  line(
    `M0 530h${WIDTH}M0 546h${WIDTH}${series(21, index => `M${index * 60} 526v44`)}`,
    scene.lit('#f2eee6'),
    3,
  ),
  road(scene, 566),
  framingPalms(scene, 574),
];
