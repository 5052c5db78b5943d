import type { Random } from '../../demo/adverts/random';
import { mix, multiply } from '../colour';

export const HORIZON = 540;
export const LAMPLIGHT = '#ffd695';

export interface Light {
  zenith: string;
  midSky: string;
  horizon: string;
  sun: string;
  /** What distance fades things to. */
  haze: string;
  /** What a white wall looks like. */
  cast: string;
  sunHeight: number;
  lampsOn: boolean;
  moon: boolean;
}

const DAY = { lampsOn: false, moon: false };

export const LIGHTS = {
  dawn: {
    ...DAY,
    zenith: '#5a7cc0',
    midSky: '#dcaabd',
    horizon: '#ffe0b8',
    sun: '#fff4dc',
    haze: '#c9a9c6',
    cast: '#fbe9e8',
    sunHeight: 270,
  },
  morning: {
    ...DAY,
    zenith: '#1f8ea6',
    midSky: '#86cfcd',
    horizon: '#fbefcf',
    sun: '#fffbe6',
    haze: '#a5cfcf',
    cast: '#fffaf0',
    sunHeight: 340,
  },
  noon: {
    ...DAY,
    zenith: '#1762c9',
    midSky: '#5cabee',
    horizon: '#d8eefa',
    sun: '#ffffff',
    haze: '#a3cbee',
    cast: '#ffffff',
    sunHeight: 420,
  },
  golden: {
    ...DAY,
    zenith: '#c9613f',
    midSky: '#f5a552',
    horizon: '#ffe4a0',
    sun: '#fff6d2',
    haze: '#eba068',
    cast: '#ffe8cb',
    sunHeight: 260,
  },
  dusk: {
    zenith: '#262265',
    midSky: '#a8478a',
    horizon: '#ffa35f',
    sun: '#ffdc9c',
    haze: '#9a4f88',
    cast: '#dab6c6',
    sunHeight: 210,
    lampsOn: true,
    moon: false,
  },
  twilight: {
    zenith: '#092850',
    midSky: '#1d6f94',
    horizon: '#f5c690',
    sun: '#fff1d2',
    haze: '#34708f',
    cast: '#98b0cb',
    sunHeight: 380,
    lampsOn: true,
    moon: true,
  },
  night: {
    zenith: '#070d2c',
    midSky: '#17296b',
    horizon: '#7079d0',
    sun: '#e6edff',
    haze: '#2a3a82',
    cast: '#8c9ad2',
    sunHeight: 390,
    lampsOn: true,
    moon: true,
  },
} satisfies Record<string, Light>;

/** What every part of one picture shares. */
export interface Scene {
  light: Light;
  random: Random;
  /** A colour as it looks in this light, from near (0) to lost in haze (1). */
  lit: (colour: string, distance?: number) => string;
}

export const sceneOf = (random: Random): Scene => {
  const light: Light = random.pick(Object.values(LIGHTS));
  return {
    light,
    random,
    lit: (colour, distance = 0) =>
      mix(multiply(colour, light.cast), light.haze, distance),
  };
};
