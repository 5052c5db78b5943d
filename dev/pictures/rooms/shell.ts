import { alpha, darker, glow, lighter, multiply } from '../colour';
import { LAMPLIGHT, type Scene } from '../scenery/light';
import { bay, creek } from '../scenery/places';
import {
  type Art,
  box,
  CENTRE,
  clipped,
  horizontal,
  line,
  oval,
  paired,
  placed,
  radial,
  rect,
  series,
  shape,
  tiled,
  vertical,
  wash,
} from '../svg';

/** The back wall runs from the ceiling down to the floor at these heights. */
export const CEILING = 120;
export const FLOOR = 590;
export const BRASS = '#cfa24f';

/** One home's finishes, the same in each of its rooms. */
export interface Decor {
  wall: string;
  floor: string;
  wood: string;
  fabric: string;
  accent: string;
}

export interface Room extends Scene {
  decor: Decor;
  furnished: boolean;
}

const DECORS: Decor[] = [
  {
    wall: '#efe6d8',
    floor: '#c99a68',
    wood: '#8a5a36',
    fabric: '#25707a',
    accent: '#e8a33d',
  },
  {
    wall: '#e8e6e4',
    floor: '#d8d0c6',
    wood: '#5e4232',
    fabric: '#2b4474',
    accent: '#d9805a',
  },
  {
    wall: '#f1dfcb',
    floor: '#b57e52',
    wood: '#74492e',
    fabric: '#bd5c3a',
    accent: '#2f5f58',
  },
  {
    wall: '#b9c8b8',
    floor: '#d2ac7c',
    wood: '#9a6a40',
    fabric: '#eadfcc',
    accent: '#b8553c',
  },
  {
    wall: '#41566b',
    floor: '#a87850',
    wood: '#6b452c',
    fabric: '#d89a44',
    accent: '#efe4d2',
  },
  {
    wall: '#ead8d2',
    floor: '#dcd2c8',
    wood: '#8c6448',
    fabric: '#4a7058',
    accent: '#e0b060',
  },
];

export const roomOf = (scene: Scene, furnished: boolean): Room => ({
  ...scene,
  furnished,
  decor: scene.random.pick(DECORS),
});

export const outlook = (scene: Scene): Art =>
  scene.random.pick([creek, creek, bay])(scene);

export const flooring = (colour: string, top = FLOOR): Art => [
  wash(vertical(colour, darker(colour, 0.28)), top),
  line(
    series(
      21,
      index => `M${index * 70 - 100} ${top}L${index * 170 - 1100} 900`,
    ),
    '#0a0b1c1c',
    2,
  ),
];

export const walls = ({ decor, light }: Room): Art => {
  const wall = multiply(decor.wall, light.lampsOn ? '#fbe6cb' : '#ffffff');
  return [
    wash(vertical(wall, darker(wall, 0.14))),
    flooring(decor.floor),
    rect(0, 0, 1200, CEILING, vertical(darker(wall, 0.2), lighter(wall, 0.3))),
    paired(
      [
        shape(
          `M0 50L110 ${CEILING}V${FLOOR}L0 660z`,
          horizontal(darker(wall, 0.38), darker(wall, 0.18)),
        ),
        line(`M0 655L110 ${FLOOR - 5}H601`, lighter(wall, 0.4), 10),
        [250, 480].map(x => [
          glow(x, 66, 56, 22, LAMPLIGHT, 0.7),
          oval(x, 66, 16, 5, '#fffaf0'),
        ]),
      ],
      CENTRE,
    ),
    rect(
      110,
      CEILING,
      980,
      60,
      vertical(alpha(LAMPLIGHT, 0.55), alpha(LAMPLIGHT, 0)),
    ),
  ];
};

/** Glass from floor to ceiling, its view, and the light it throws on the floor. */
export const pictureWindow = (room: Room, x: number, width: number): Art => {
  const panes = Math.round(width / 190);
  const pane = width / panes;
  const frame = box(x, 150, width, FLOOR - 154);
  const spread = (at: number): number => CENTRE + (at - CENTRE) * 1.9;
  const patches = series(panes, index => {
    const [from, to] = [x + index * pane + 5, x + (index + 1) * pane - 5];
    return `M${from} ${FLOOR}H${to}L${spread(to)} 860H${spread(from)}z`;
  });
  const daylight = lighter(room.light.horizon, 0.4);
  return [
    clipped(frame, placed(x + width / 2 - 432, 90, outlook(room), 0.72)),
    line(
      frame +
        series(
          panes - 1,
          index => `M${x + (index + 1) * pane} 150V${FLOOR - 4}`,
        ),
      '#262830',
      7,
    ),
    shape(patches, vertical(alpha(daylight, 0.5), alpha(daylight, 0))),
  ];
};

export const curtain = (x: number, colour: string): Art =>
  rect(
    x,
    134,
    78,
    FLOOR - 130,
    tiled(
      26,
      900,
      rect(
        0,
        0,
        26,
        900,
        horizontal(darker(colour, 0.25), colour, darker(colour, 0.12)),
      ),
    ),
    5,
  );

export const panelling = (x: number, width: number, wood: string): Art => [
  rect(
    x,
    CEILING,
    width,
    FLOOR - CEILING,
    vertical(lighter(wood, 0.18), darker(wood, 0.2)),
  ),
  line(
    series(
      Math.floor(width / 16),
      index => `M${x + 8 + index * 16} ${CEILING}V${FLOOR}`,
    ),
    '#0a0b1c40',
    3,
  ),
];

export const pendant = (x: number, y: number): Art => [
  line(`M${x} 90V${y}`, '#2a2622', 2.5),
  glow(x, y + 26, 100, 100, LAMPLIGHT, 0.6),
  oval(x, y + 32, 14, 12, '#fffbe8'),
  shape(
    `M${x - 36} ${y + 32}a36 34 0 0 1 72 0z`,
    horizontal(lighter(BRASS, 0.3), darker(BRASS, 0.3)),
  ),
];

export const vignette = (): Art =>
  rect(-250, -220, 1700, 1300, radial(['#2a140800', 0.6], '#2a140866'));
