import { alpha, darker, glow, lighter, mix, shadow } from '../colour';
import type { Light } from '../scenery/light';
import {
  type Art,
  CENTRE,
  clipped,
  disc,
  horizontal,
  line,
  oval,
  placed,
  rect,
  ring,
  shape,
  vertical,
} from '../svg';
import { type Car, CHROME, ROAD_LEVEL, TRIM } from './car';
import { wheel } from './wheel';

export const CLOSE_UP_LEVEL = 730;

// Profiles have y upwards, so the gradients here run from bottom to top.

const panels = ({ profile, paint, sheen }: Car, light: Light): Art => {
  const {
    length,
    height,
    shoulder,
    sill,
    axles: [front, rear],
  } = profile;
  const crease = `M0 ${shoulder - 16}Q${front} ${shoulder + 2} ${length * 0.45} ${shoulder}T${length} ${shoulder + 6}`;
  const waist = sill + (shoulder - sill) * 0.42;
  return [
    rect(
      0,
      sill,
      length,
      shoulder,
      vertical(
        darker(paint, 0.5),
        [darker(paint, 0.16), 0.3],
        [paint, 0.56],
        [darker(paint, 0.1), 0.8],
      ),
    ),
    shape(
      `${crease}V${height + 5}H0z`,
      vertical([sheen, 0.18], [paint, 0.45], sheen),
    ),
    line(crease, horizontal('#ffffff10', '#ffffffaa', '#ffffff30'), 0.9),
    shape(
      `M${front + 48} ${waist - 8}Q${length / 2} ${waist - 6} ${rear - 40} ${waist + 12}L${rear - 48} ${sill + 12}H${front + 56}z`,
      vertical(alpha(sheen, 0.5), [alpha(sheen, 0), 0.35], '#0a0b1c40'),
    ),
    glow(length * 0.42, shoulder - 14, 130, 15, lighter(sheen, 0.4), 0.4),
    rect(
      0,
      0,
      length,
      height + 5,
      horizontal(
        '#0a0b1c55',
        ['#0a0b1c00', 0.1],
        ['#0a0b1c00', 0.82],
        '#0a0b1c66',
      ),
    ),
    line(
      profile.outline,
      vertical(['#ffffff00', 0.4], alpha(lighter(light.horizon, 0.5), 0.8)),
      2.4,
    ),
    line(profile.seams, alpha(darker(paint, 0.8), 0.55), 0.8),
    rect(0, sill - 2, length, profile.rugged ? 11 : 5, TRIM),
    shape(
      `M${rear} ${sill}V${sill + 12}L${length} ${sill + 22}V${sill}z`,
      TRIM,
    ),
  ];
};

const arches = ({ profile }: Car): Art => {
  const { axles, wheelRadius: radius, rugged } = profile;
  return axles.map(x => [
    ring(
      x,
      radius,
      radius + (rugged ? 13 : 8),
      vertical(['#ffffff00', 0.45], '#ffffff55'),
      5,
    ),
    rugged ? disc(x, radius, radius + 11, '#22252d') : '',
    disc(x, radius, radius + (rugged ? 6.5 : 4), '#040407'),
  ]);
};

const lamps = ({ profile }: Car): Art => {
  const { headlamp, tailLamp, sill } = profile;
  return [
    shape(
      `M0 ${sill + 12}H26L32 ${sill + 17}L26 ${sill + 29}L12 ${sill + 26}L8 ${headlamp[1] - 12}H0z`,
      TRIM,
    ),
    placed(...headlamp, [
      shape('M-4 0L46 6Q40-6 26-9L-4-11z', '#171d2a'),
      line('M0-3L38 2M2-7.5L24-5.5', '#f2f9ff', 2.2),
    ]),
    placed(...tailLamp, [
      shape('M4 0L-44-1Q-38-9-24-11L4-13z', '#800c1a'),
      line('M2-4L-36-3.6', '#ff5a55', 2.4),
    ]),
  ];
};

const glazing = ({ profile }: Car, light: Light): Art => {
  const {
    sideGlass,
    handles,
    height,
    mirror: [x, belt],
  } = profile;
  const tint = vertical('#0a0e18', mix('#1c3556', light.midSky, 0.3));
  return [
    shape(profile.screens + sideGlass, tint),
    clipped(sideGlass, [
      handles.map(seat =>
        shape(
          `M${seat - 14} ${belt - 4}l6 16h4v11q7 5 13 0l-1-12 3-15z`,
          '#05070d99',
        ),
      ),
      shape(
        `M${x + 22} ${belt - 5}L${x + 70} ${height}h34L${x + 56} ${belt - 5}zM${x + 122} ${belt - 5}L${x + 170} ${height}h12L${x + 134} ${belt - 5}z`,
        '#ffffff1f',
      ),
      line(profile.pillars, '#08090d', 8),
    ]),
    line(sideGlass, alpha(CHROME, 0.85), 1.3),
  ];
};

const doorFurniture = ({ profile, paint }: Car): Art => [
  profile.handles.map(x => [
    oval(x, profile.shoulder - 7.5, 9, 3, '#0a0b1c55'),
    rect(x - 10, profile.shoulder - 7, 20, 3.4, lighter(paint, 0.3), 1.7),
  ]),
  placed(...profile.mirror, [
    shape('M-8-3L2 4L14 0L6-4z', TRIM),
    shape(
      'M-2 2Q-2 12 12 12Q18 12 18 6L17 0z',
      vertical(darker(paint, 0.35), lighter(paint, 0.25)),
    ),
  ]),
];

/** The car in its profile's own measures. */
const carBody = (car: Car, light: Light): Art => {
  const {
    length,
    axles,
    wheelRadius,
    sill,
    outline,
    fittings,
    headlamp,
    tailLamp,
  } = car.profile;
  return [
    shadow(length / 2, -2, length * 0.6, 19),
    oval(length / 2, 1, length * 0.47, 5, '#030308bb'),
    rect(
      axles[0],
      0,
      axles[1] - axles[0],
      sill + 4,
      vertical('#03030866', '#030308'),
    ),
    fittings ? shape(fittings, '#1c1e26') : '',
    clipped(outline, [panels(car, light), arches(car), lamps(car)]),
    glazing(car, light),
    doorFurniture(car),
    axles.map(x => placed(x, wheelRadius, wheel(car), wheelRadius / 100)),
    light.lampsOn
      ? [
          glow(headlamp[0] + 4, headlamp[1] - 5, 52, 22, '#e2f0ff', 0.8),
          glow(tailLamp[0] - 8, tailLamp[1] - 5, 38, 18, '#ff3040', 0.6),
        ]
      : '',
  ];
};

/** `facing` is 1 for a car that points left, and -1 for right. */
export const carSide = (car: Car, light: Light, facing: number): Art => {
  const { length } = car.profile;
  const scale = Math.min(1.85, 810 / length);
  return placed(
    CENTRE - (facing * scale * length) / 2,
    ROAD_LEVEL,
    carBody(car, light),
    facing * scale,
    -scale,
  );
};

/** The front wing, lamp and wheel from close by. */
export const carCloseUp = (car: Car, light: Light): Art => {
  const scale = 158 / car.profile.wheelRadius;
  return placed(200, CLOSE_UP_LEVEL, carBody(car, light), scale, -scale);
};
