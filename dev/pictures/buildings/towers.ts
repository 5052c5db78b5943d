import { alpha, darker, lighter, mix } from '../colour';
import { HORIZON, LAMPLIGHT, type Scene } from '../scenery/light';
import { framingPalms, palm, shrub } from '../scenery/plants';
import { sky } from '../scenery/sky';
import { skyline } from '../scenery/skyline';
import { road, water } from '../scenery/terrain';
import {
  type Art,
  box,
  clipped,
  horizontal,
  line,
  placed,
  rect,
  reflection,
  series,
  shape,
  stamp,
  tiled,
  times,
  vertical,
  WIDTH,
} from '../svg';
import {
  balustrade,
  block,
  glazed,
  RENDERS,
  slab,
  slats,
  STREET_LEVEL,
} from './parts';

const STOREY = 18;
const GLASS_TINTS = ['#2f7fc0', '#2a9aa5', '#4a6a9c', '#b08a58'];

/** Each stands on the origin, about 170 wide and 520 tall. */
const TOWER_FORMS = [
  { outline: 'M-85 0V-440L85-520V0z', ribs: 'M-85 0V-440L85-520V0M30 0V-494' },
  {
    outline: 'M-88 0V-360h18v-70h22v-44h96v44h22v70h18V0z',
    ribs: 'M-48 0V-474h96V0M0-474v-70M-70-430H70M-88-360H88',
  },
  {
    outline: 'M-80 0Q-124-330 70-520V0z',
    ribs: 'M-80 0Q-124-330 70-520M70 0V-548M0 0Q-26-300 70-520',
  },
  {
    outline: 'M-86 0Q-56-250-82-490H82Q56-250 86 0z',
    ribs: 'M-84 0C-60-200 60-290 80-490H-82M0 0Q60-130 69-250M-69-250Q-56-380 0-490',
  },
  {
    outline: 'M-74 0C-104-260-84-430 0-524C84-430 104-260 74 0z',
    ribs: 'M-74 0C-104-260-84-430 0-524C84-430 104-260 74 0M0 0V-524',
  },
];

const highRise = (
  scene: Scene,
  { outline, ribs }: (typeof TOWER_FORMS)[number],
  balconies: boolean,
): Art => {
  const { light, lit, random } = scene;
  const glass = lit(random.pick(GLASS_TINTS));
  const frame = lit('#f7f4ee');
  const rooms = series(light.lampsOn ? 56 : 22, () =>
    box(
      random.integer(-6, 5) * 16,
      -STOREY * random.integer(1, 28),
      random.pick([16, 16, 32]),
      STOREY,
    ),
  );
  return [
    shape(
      outline,
      vertical(
        lighter(mix(glass, light.midSky, 0.4), 0.12),
        darker(glass, 0.45),
      ),
    ),
    clipped(outline, [
      shape(rooms, light.lampsOn ? alpha(LAMPLIGHT, 0.9) : '#ffffff30'),
      shape(
        outline,
        tiled(16, STOREY, [
          rect(0, 0, 2, STOREY, '#0a0b1c55'),
          rect(
            0,
            0,
            16,
            balconies ? 6 : 3,
            balconies ? frame : darker(glass, 0.5),
          ),
        ]),
      ),
    ]),
    line(ribs, frame, 6),
    shape(
      outline,
      horizontal(
        '#ffffff22',
        ['#ffffff00', 0.5],
        ['#0a0b1c44', 0.68],
        '#0a0b1c77',
      ),
    ),
  ];
};

const yacht = ({ lit }: Scene): Art =>
  stamp([
    shape('M-110 2H96l-20 14H-96z', '#04142c55'),
    shape('M-84-22l14-26h24l10-18h44l14 18 46 22z', lit('#e6ebf0')),
    shape('M-62-42H22l26 14H-68z', '#16263c'),
    shape('M-112-22L126-32Q110-8 88 2H-106z', lighter(lit('#ffffff'), 0.3)),
    line('M-60-13L60-17', '#16263c', 4),
  ]);

const cityBehind = (scene: Scene): Art => [
  sky(scene),
  placed(0, STREET_LEVEL - HORIZON, skyline(scene)),
];

const cluster = (scene: Scene, balconies: boolean): Art => {
  const { lit, random } = scene;
  const spots = [
    [370, random.between(0.62, 0.84)],
    [830, random.between(0.62, 0.88)],
    [600, 1.02],
  ] as const;
  const forms = random.sample(TOWER_FORMS, 2);
  return [
    spots.map(([x, height]) =>
      placed(
        x,
        STREET_LEVEL,
        highRise(scene, random.pick(forms), balconies),
        (x > 600 ? -1 : 1) * (height + 0.2),
        height,
      ),
    ),
    glazed(scene, [270, 574, 660, 44], 22),
    slab(scene, 254, 562, 692),
    rect(0, STREET_LEVEL - 4, WIDTH, 14, lit('#e4d6c0')),
    [70, 160, 236, 480, 720, 970, 1050, 1140].map(x =>
      palm(scene, x, STREET_LEVEL, random.between(0.28, 0.4)),
    ),
  ];
};

export const marinaTowers = (scene: Scene): Art => {
  const { random } = scene;
  const towers = cluster(scene, true);
  return [
    cityBehind(scene),
    water(scene, STREET_LEVEL, reflection(towers, STREET_LEVEL + 8, 0.22)),
    stamp(towers),
    placed(random.integer(260, 440), 672, yacht(scene), 0.65),
    placed(random.integer(720, 900), 716, yacht(scene), -1.05),
  ];
};

export const officeTowers = (scene: Scene): Art => [
  cityBehind(scene),
  road(scene, STREET_LEVEL),
  cluster(scene, false),
];

export const midRise = (scene: Scene): Art => {
  const { random } = scene;
  const floors = random.integer(5, 7);
  const top = -130 - floors * 96;
  const accent = random.pick(['#b8683c', '#3f7f8c', '#5a5f6e', '#c99a52']);
  const flat = stamp([
    glazed(scene, [16, -76, 168, 76], 3),
    slab(scene, 0, -4, 200),
    balustrade(scene, 2, -4, 196),
  ]);
  const floor = stamp([-480, -270, 70, 280].map(x => placed(x, 0, flat)));
  const unlit = series(floors, index =>
    box(random.pick([-464, -254, 86, 296]), -206 - index * 96, 168, 70),
  );
  const building = [
    block(scene, [-500, top - 10, 1000, 10 - top], random.pick(RENDERS)),
    slab(scene, -516, top - 24, 1060),
    slats(scene, [-60, top - 60, 120, 60 - top], accent),
    glazed(scene, [-20, top, 40, -top - 140], 1),
    times(floors, index => placed(0, -130 - index * 96, floor)),
    shape(unlit, '#141c3c88'),
    glazed(scene, [-470, -92, 940, 90], 14),
  ];
  return [
    cityBehind(scene),
    road(scene, STREET_LEVEL),
    placed(592, STREET_LEVEL, building, 0.6),
    [300, 440, 760, 900].map(x => shrub(scene, x, 626, 0.55)),
    framingPalms(scene, 630),
  ];
};
