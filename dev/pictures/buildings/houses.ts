import { darker, glow } from '../colour';
import { HORIZON, type Scene } from '../scenery/light';
import { bay, desert, downtown, foothills } from '../scenery/places';
import { framingPalms, shrub } from '../scenery/plants';
import { road } from '../scenery/terrain';
import {
  type Art,
  CENTRE,
  clipped,
  horizontal,
  line,
  paired,
  placed,
  rect,
  reflection,
  series,
  shape,
  stamp,
  times,
  vertical,
  wash,
  WIDTH,
} from '../svg';
import {
  archway,
  balustrade,
  block,
  glazed,
  RENDERS,
  slab,
  slats,
  STREET_LEVEL,
  wallLamp,
} from './parts';

type House = (scene: Scene, render: string) => Art;

const CLADDINGS = ['#a8683a', '#7a5238', '#585c66', '#c08a54'];

const cubist: House = (scene, render) => {
  const cladding = scene.random.pick(CLADDINGS);
  const reach = scene.random.pick([340, 400, 460]);
  return [
    block(scene, [240, 450, 700, 170], render),
    block(scene, [290, 286, reach, 164], render),
    glazed(scene, [316, 322, reach - 150, 126], 4),
    slab(scene, 256, 274, reach),
    block(scene, [reach + 190, 236, 130, 384], cladding),
    slats(scene, [reach + 190, 236, 130, 384], cladding),
    glazed(scene, [reach + 236, 276, 38, 170], 1),
    glazed(scene, [reach + 220, 496, 70, 122], 2),
    glazed(scene, [270, 488, reach - 110, 130], 4),
    glazed(scene, [reach + 372, 488, 546 - reach, 130], 2),
    slab(scene, 212, 446, reach - 22),
    slab(scene, reach + 320, 446, 670 - reach),
    balustrade(scene, 222, 446, reach - 34),
    [204, 306].map(x => wallLamp(scene, reach + x, 530)),
  ];
};

const parapet = (x: number, y: number, count: number, colour: string): Art =>
  shape(
    series(count, index => `M${x + index * 24} ${y + 1}v-9h5l5-10 5 10h5v9z`),
    colour,
  );

const windTower = ({ lit }: Scene, render: string): Art => [
  rect(0, -130, 96, 132, horizontal(lit(render), darker(lit(render), 0.2))),
  parapet(0, -130, 4, lit(render)),
  shape(
    series(3, index => `M${14 + index * 25} -40v-66q9-16 18 0v66z`),
    lit('#54392c'),
  ),
  line('M-10-88h116M-10-60h116', lit('#7a5238'), 4),
];

const arabian: House = (scene, render) => {
  const { lit } = scene;
  return [
    paired(placed(286, 350, windTower(scene, render)), CENTRE),
    paired(
      [
        rect(
          240,
          350,
          240,
          270,
          vertical(darker(lit(render), 0.06), darker(lit(render), 0.18)),
        ),
        parapet(240, 350, 10, lit(render)),
        slab(scene, 230, 474, 260),
        times(3, index => [
          archway(scene, [264 + index * 68, 380, 42, 76]),
          archway(scene, [262 + index * 68, 514, 46, 104]),
        ]),
        rect(454, 350, 16, 270, '#0a0b1c30'),
      ],
      CENTRE,
    ),
    rect(470, 286, 260, 334, lit(render)),
    parapet(470, 286, 11, lit(render)),
    slab(scene, 460, 300, 280),
    times(3, index => archway(scene, [510 + index * 66, 346, 48, 84])),
    archway(scene, [544, 462, 112, 156]),
    [504, 696].map(x => wallLamp(scene, x, 530)),
  ];
};

const tiledRoof = (
  { lit }: Scene,
  x: number,
  y: number,
  width: number,
): Art => {
  const outline = `M${x} ${y}l84-62h${width - 168}l84 62z`;
  return [
    rect(x + 24, y, width - 48, 30, vertical('#0a0b1c66', '#0a0b1c00')),
    shape(outline, horizontal(lit('#dd7a48'), lit('#9c4430'))),
    clipped(
      outline,
      line(
        series(5, index => `M${x} ${y - 3 - index * 12}h${width}`),
        '#40140c44',
        3,
      ),
    ),
  ];
};

const andalusian: House = (scene, render) => [
  block(scene, [620, 456, 310, 164], render),
  tiledRoof(scene, 560, 458, 424),
  block(scene, [260, 310, 380, 310], render),
  tiledRoof(scene, 230, 312, 464),
  times(3, index => [
    slats(scene, [284 + index * 118, 356, 96, 84], '#3f7480'),
    glazed(scene, [306 + index * 118, 356, 52, 84], 2),
    archway(scene, [294 + index * 118, 500, 76, 118]),
    archway(scene, [690 + index * 80, 510, 56, 108]),
  ]),
  slab(scene, 250, 456, 400),
  line(
    `M262 420h376${series(32, index => `M${264 + index * 12} 420v36`)}`,
    '#2b2428',
    2,
  ),
  [391, 509].map(x => wallLamp(scene, x, 530)),
];

const neighbourhood = (scene: Scene): Art => [
  scene.random.pick([desert, downtown, foothills, bay])(scene),
  rect(
    0,
    HORIZON + 14,
    WIDTH,
    70,
    vertical(scene.lit('#e6d8c0', 0.15), scene.lit('#b7a68e', 0.1)),
  ),
];

const poolGarden = (scene: Scene, house: Art): Art => {
  const { light, lit, random } = scene;
  const pool = 'M300 656H900L1060 820H140z';
  return [
    wash(vertical(lit('#4f9450'), lit('#173e2c')), STREET_LEVEL),
    shape(
      'M220 620H980L1200 820V900H0V820z',
      vertical(lit('#f0e4d0'), lit('#857868')),
    ),
    line(pool, lit('#fffaf0'), 12),
    shape(pool, vertical('#4fdbe0', light.lampsOn ? '#0a5c94' : '#0f86b8')),
    clipped(pool, [
      reflection(house, STREET_LEVEL + 14, 0.24),
      glow(CENTRE, 690, 340, 50, '#c8ffff', 0.4),
      line(
        series(
          16,
          () =>
            `M${random.integer(180, 940)} ${random.integer(666, 810)}q20-6 40 0t40 0`,
        ),
        '#ffffff55',
        2,
      ),
    ]),
  ];
};

export const villa = (scene: Scene): Art => {
  const { random } = scene;
  const house = random.pick([cubist, arabian, andalusian])(
    scene,
    random.pick(RENDERS),
  );
  return [
    neighbourhood(scene),
    poolGarden(scene, house),
    stamp(house),
    framingPalms(scene, 640),
    [90, 200, 1000, 1120].map(x =>
      shrub(scene, x, 648, random.between(0.8, 1.15)),
    ),
  ];
};

export const townhouses = (scene: Scene): Art => {
  const { random } = scene;
  const cladding = random.pick(CLADDINGS);
  const top = random.pick([210, 300]);
  const home = stamp([
    block(scene, [0, top + 24, 250, 596 - top], random.pick(RENDERS)),
    slats(scene, [164, top, 86, 620 - top], cladding),
    top < 300 ? glazed(scene, [22, 262, 120, 56], 3) : '',
    glazed(scene, [22, 360, 120, 104], 2),
    glazed(scene, [190, top + 40, 34, 410 - top], 1),
    glazed(scene, [22, 510, 120, 108], 2),
    rect(182, 512, 52, 108, '#2c2226'),
    line('M224 552v34', '#d9c08a', 3),
    slab(scene, 4, 466, 246),
    balustrade(scene, 10, 466, 148),
    wallLamp(scene, 156, 540),
  ]);
  return [
    neighbourhood(scene),
    road(scene, STREET_LEVEL),
    times(3, index => placed(205 + index * 256, 0, home)),
    times(3, index => shrub(scene, 262 + index * 256, 626, 0.7)),
    framingPalms(scene, 630),
  ];
};
