import type { Attrs } from '../../../domain/listing/fields';
import { lighter, mix } from '../colour';
import type { Scene } from '../scenery/light';
import { type Build, type Profile, PROFILES } from './profiles';

export type PaintName = NonNullable<Attrs['colour']>;

export const PAINTS: Record<PaintName, string> = {
  white: '#f1f2f4',
  black: '#1b1d24',
  silver: '#b7bdc7',
  grey: '#69707c',
  blue: '#1d5ccc',
  red: '#d41f2c',
  burgundy: '#771830',
  brown: '#6e4630',
  beige: '#d9c6a3',
  gold: '#c9a252',
  green: '#1f6b4c',
  orange: '#f2701c',
  yellow: '#f8c619',
  purple: '#63379f',
  other: '#1c98a0',
};

export const TRIM = '#12141a';
export const CHROME = '#d5dae3';

/** Where the tyres meet the ground: above a title laid over the picture. */
export const ROAD_LEVEL = 640;

/** One car, the same in each of its pictures. */
export interface Car {
  profile: Profile;
  paint: string;
  /** The paint where it faces the sky. */
  sheen: string;
  rim: string;
  spokes: number;
  leather: string;
}

export const carOf = (
  build: Build,
  colour: PaintName,
  { lit, random }: Scene,
): Car => ({
  profile: PROFILES[build],
  // Only part of the light's cast, so that a white car is still white at night.
  paint: mix(PAINTS[colour], lit(PAINTS[colour]), 0.25),
  sheen: lighter(mix(PAINTS[colour], '#c4dcff', 0.12), 0.22),
  rim: random.pick([CHROME, CHROME, '#aab1bd', '#5c6270']),
  spokes: random.pick([5, 6, 7, 10]),
  leather: random.pick(['#b9743f', '#d9c3a0', '#8f2630', '#4a4e5a']),
});
