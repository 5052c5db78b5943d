import { alpha, darker, glow, lighter, mix, shadow } from '../colour';
import type { Light } from '../scenery/light';
import {
  type Art,
  CENTRE,
  clipped,
  disc,
  horizontal,
  line,
  paired,
  placed,
  rect,
  ring,
  series,
  shape,
  vertical,
} from '../svg';
import { type Car, CHROME, ROAD_LEVEL, TRIM } from './car';

// As in a profile, measures are centimetres with y upwards; x is 0 mid-car.

const cabin = ({ profile, paint, leather }: Car, light: Light): Art => {
  const {
    height,
    rugged,
    mirror: [, belt],
  } = profile;
  const roof = rugged ? 66 : 56;
  const screen = `M-76 ${belt}L${4 - roof} ${height - 11}Q0 ${height - 6} ${roof - 4} ${height - 11}L76 ${belt}z`;
  return [
    rugged ? paired(rect(roof - 14, height - 4, 6, 8, TRIM, 2)) : '',
    shape(
      `M-85 ${belt - 6}L${-roof - 2} ${height - 9}Q${-roof} ${height} 0 ${height}T${roof + 2} ${height - 9}L85 ${belt - 6}z`,
      vertical(darker(paint, 0.15), lighter(paint, 0.2)),
    ),
    shape(screen, vertical('#090c15', mix('#1c3556', light.midSky, 0.3))),
    clipped(screen, [
      paired([
        rect(17, belt - 10, 38, 24, darker(leather, 0.72), 8),
        rect(26, belt + 14, 20, 13, darker(leather, 0.72), 5),
      ]),
      ring(36, belt - 5, 16, '#05060a', 3),
      rect(-10, height - 21, 20, 6, '#05060a', 2),
      shape(
        `M-58 ${belt}L-20 ${height}h30L-28 ${belt}zM-20 ${belt}L18 ${height}h7L-13 ${belt}z`,
        '#ffffff1a',
      ),
    ]),
    paired(
      placed(82, belt, [
        shape('M-2-3L12 1V4H-3z', TRIM),
        shape(
          'M5 2Q4 13 14 13Q27 12 26 4Q24 0 5 2z',
          vertical(darker(paint, 0.4), lighter(paint, 0.2)),
        ),
      ]),
    ),
  ];
};

const grille = ({ profile, spokes }: Car): Art => {
  const top = profile.headlamp[1] - (profile.height < 140 ? 14 : 1);
  const foot = profile.sill + (profile.height < 140 ? 10 : 27);
  const outline = `M-40 ${top}H40Q48 ${top} 47 ${top - 8}L43 ${foot + 6}Q42 ${foot} 34 ${foot}H-34Q-42 ${foot}-43 ${foot + 6}L-47 ${top - 8}Q-48 ${top}-40 ${top}z`;
  const bars =
    spokes % 2
      ? series(8, index => `M-50 ${top - 6 - index * 7}h100`)
      : series(13, index => `M${index * 7 - 42} ${top}V${foot}`);
  return [
    shape(outline, '#07080c'),
    clipped(outline, line(bars, alpha(CHROME, 0.55), 1.5)),
    line(outline, CHROME, 1.8),
  ];
};

const headlamp = (light: Light): Art => [
  shape('M0-2L38 3Q42-4 38-11L4-13z', '#121826'),
  line('M3-4L36 0Q38-4 36-8', '#f4faff', 1.8),
  [14, 26].map(x => disc(x, -7.5, 3, '#dcecff')),
  light.lampsOn ? glow(21, -6, 52, 26, '#dcecff', 0.75) : '',
];

const nose = (car: Car, light: Light): Art => {
  const {
    paint,
    profile: {
      sill,
      mirror: [, belt],
      headlamp: [, lampLevel],
    },
  } = car;
  const outline = `M-90 ${sill}Q-97 ${sill} -97 ${sill + 14}V${lampLevel - 6}Q-96 ${belt - 6}-80 ${belt - 1}Q0 ${belt + 5} 80 ${belt - 1}Q96 ${belt - 6} 97 ${lampLevel - 6}V${sill + 14}Q97 ${sill} 90 ${sill}z`;
  const brow = `M-97 ${lampLevel + 8}Q0 ${lampLevel - 2} 97 ${lampLevel + 8}`;
  return [
    shape(
      outline,
      vertical(darker(paint, 0.45), [paint, 0.45], darker(paint, 0.2)),
    ),
    clipped(outline, [
      shape(`${brow}V${belt + 5}H-97z`, vertical(paint, car.sheen)),
      line(brow, '#ffffff77', 0.8),
      rect(
        -97,
        sill,
        194,
        belt,
        horizontal(
          '#0a0b1c77',
          ['#0a0b1c00', 0.14],
          ['#0a0b1c00', 0.86],
          '#0a0b1c77',
        ),
      ),
      shape(`M-97 ${sill}v4h38l12 15h94l12-15h38v-4z`, TRIM),
    ]),
    grille(car),
    rect(-21, sill + 12, 42, 10, '#eef0f2', 1.5),
    paired([
      line(`M38 ${lampLevel + 6}Q44 ${belt - 6} 54 ${belt}`, '#0a0b1c33', 1),
      shape(
        `M60 ${sill + 10}L88 ${sill + 8}L90 ${sill + 28}L68 ${sill + 23}z`,
        TRIM,
      ),
      line(`M70 ${sill + 16}h15`, '#e6f1ff', 1.6),
      placed(51, lampLevel, headlamp(light)),
    ]),
  ];
};

export const carFront = (car: Car, light: Light): Art => {
  const scale = Math.min(3.1, 480 / car.profile.height);
  const art = [
    shadow(0, -1, 140, 13),
    rect(-80, 0, 160, 44, vertical('#03030888', '#030308')),
    paired(
      rect(66, -1, 29, 64, horizontal('#08090c', '#22242b', '#08090c'), 7),
    ),
    cabin(car, light),
    nose(car, light),
  ];
  return placed(CENTRE, ROAD_LEVEL, art, scale, -scale);
};
