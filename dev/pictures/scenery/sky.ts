import { alpha, glow, lighter } from '../colour';
import {
  type Art,
  box,
  disc,
  line,
  placed,
  series,
  shape,
  stamp,
  times,
  vertical,
  wash,
  WIDTH,
} from '../svg';
import { HORIZON, type Scene } from './light';

const CRESCENT = 'M8-38A39 39 0 1 0 36 15 33 33 0 0 1 8-38z';
const PUFF =
  'M-190 20q30-22 74-18 14-30 52-22 22-38 68-26 30 6 40 34 40-12 62 14 56-2 94 18z';
const STREAK =
  'M-260 8q110-22 200-16 60-18 150-8 90 2 190 24zM-120 34q140-22 330 0z';

const stars = ({ random }: Scene): Art =>
  [2, 3].map(size =>
    shape(
      series(20, () =>
        box(random.integer(0, WIDTH), random.integer(0, 300), size, size),
      ),
      '#ffffff99',
    ),
  );

const clouds = ({ light, random }: Scene): Art => {
  const colour = lighter(light.horizon, light.lampsOn ? 0.1 : 0.6);
  const high = light.sunHeight > 300 && !light.moon;
  const cloud = stamp(
    shape(
      high ? PUFF : STREAK,
      vertical(alpha(colour, light.moon ? 0.2 : 0.7), alpha(colour, 0.06)),
    ),
  );
  return times(4, index =>
    placed(
      index * 330 + random.integer(0, 200),
      random.integer(80, 320),
      cloud,
      random.pick([-1, 1]) * random.between(0.5, 1.1),
    ),
  );
};

const birds = ({ lit, random }: Scene): Art => {
  const x = random.integer(200, 900);
  const flock = series(
    random.integer(2, 4),
    index => `M${x + index * 38} ${random.integer(130, 190)}q7-6 13 2q6-8 13-4`,
  );
  return line(flock, lit('#303048', 0.35), 2.2);
};

export const sky = (scene: Scene): Art => {
  const { light, random } = scene;
  const x = random.pick([250, 830]) + random.integer(0, 120);
  const y = HORIZON - light.sunHeight;
  return [
    wash(vertical(light.zenith, [light.midSky, 0.32], [light.horizon, 0.57])),
    glow(x, y, 380, 340, light.sun, light.moon ? 0.16 : 0.6),
    light.moon
      ? [stars(scene), placed(x, y, shape(CRESCENT, light.sun))]
      : [disc(x, y, 120 - light.sunHeight / 5, light.sun), birds(scene)],
    clouds(scene),
  ];
};
