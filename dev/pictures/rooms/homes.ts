import { alpha, darker, lighter, shadow } from '../colour';
import { LAMPLIGHT } from '../scenery/light';
import {
  type Art,
  box,
  CENTRE,
  disc,
  horizontal,
  line,
  paired,
  placed,
  rect,
  series,
  shape,
  tiled,
  vertical,
  WIDTH,
} from '../svg';
import {
  armchair,
  bed,
  coffeeTable,
  lamp,
  pottedPlant,
  print,
  rug,
  sofa,
  stool,
  vase,
} from './furniture';
import {
  BRASS,
  curtain,
  FLOOR,
  flooring,
  outlook,
  panelling,
  pendant,
  pictureWindow,
  type Room,
  vignette,
  walls,
} from './shell';

const SHEER = '#f3ece0';
const MARBLE = '#f6f3ee';

const cupboards = (
  x: number,
  y: number,
  doors: number,
  height: number,
  colour: string,
): Art => [
  rect(
    x,
    y,
    doors * 90,
    height,
    vertical(lighter(colour, 0.08), darker(colour, 0.16)),
  ),
  line(
    series(doors, index => box(x + index * 90, y, 90, height)),
    '#0a0b1c44',
    2,
  ),
  line(
    series(
      doors,
      index =>
        `M${x + index * 90 + (index % 2 ? 12 : 78)} ${y + height * 0.45}v${height / 5}`,
    ),
    BRASS,
    4,
  ),
];

export const livingRoom = (room: Room): Art => {
  const { decor, furnished, random } = room;
  const glassFrom = random.pick([200, 440]);
  return [
    walls(room),
    glassFrom > 200
      ? [
          panelling(110, 290, decor.wood),
          furnished ? placed(262, 290, print(decor), 0.9) : '',
        ]
      : '',
    pictureWindow(room, glassFrom, 1000 - glassFrom),
    [glassFrom - 52, 974].map(x => curtain(x, SHEER)),
    pendant(560, 170),
    pendant(644, 210),
    furnished
      ? [
          rug(decor),
          placed(270, 650, lamp(250)),
          placed(CENTRE, 664, sofa(decor)),
          placed(CENTRE, 740, coffeeTable(decor)),
        ]
      : '',
    placed(960, 664, pottedPlant()),
    vignette(),
  ];
};

export const bedroom = (room: Room): Art => {
  const { decor, furnished } = room;
  return [
    walls(room),
    pictureWindow(room, furnished ? 780 : 600, furnished ? 280 : 440),
    curtain(1010, SHEER),
    furnished
      ? [
          panelling(290, 460, decor.wood),
          placed(520, 260, print(decor)),
          placed(-60, 0, rug(decor)),
          placed(520, 700, bed(decor)),
          placed(950, 690, armchair(decor)),
        ]
      : [
          cupboards(180, 150, 4, FLOOR - 150, lighter(decor.wood, 0.2)),
          pendant(CENTRE - 30, 150),
        ],
    vignette(),
  ];
};

const island = ({ decor }: Room): Art => [
  shadow(CENTRE, 704, 360, 24),
  rect(320, 540, 560, 164, vertical(darker(decor.wood, 0.4), decor.wood)),
  line(
    series(35, index => `M${328 + index * 16} 540v164`),
    '#0a0b1c33',
    3,
  ),
  shape('M350 500H850L900 530H300z', MARBLE),
  shape('M300 530H900V706H882V548H318V706H300z', darker(MARBLE, 0.12)),
  disc(724, 490, 13, '#f29a2e'),
  disc(756, 490, 13, '#9cbf45'),
  disc(740, 484, 13, '#f5c63c'),
  shape('M698 492h84q-8 26-42 26t-42-26z', '#2b2a30'),
];

export const kitchen = (room: Room): Art => {
  const { decor, furnished } = room;
  return [
    walls(room),
    pictureWindow(room, 850, 210),
    rect(
      280,
      300,
      540,
      160,
      tiled(60, 26, [
        rect(0, 0, 60, 26, '#d5cec4'),
        rect(1, 1, 58, 24, MARBLE),
      ]),
    ),
    rect(
      280,
      310,
      540,
      90,
      vertical(alpha(LAMPLIGHT, 0.9), alpha(LAMPLIGHT, 0)),
    ),
    cupboards(280, 160, 6, 150, decor.fabric),
    cupboards(280, 456, 6, FLOOR - 456, decor.fabric),
    rect(276, 446, 548, 12, '#33333a'),
    line('M640 446v-52a20 20 0 0 1 40 0v12', BRASS, 6),
    rect(
      140,
      160,
      136,
      FLOOR - 156,
      horizontal('#9aa1ab', '#e4e8ec', '#8a919c'),
      6,
    ),
    line('M140 440h136M258 300v110M258 464v60', '#454a55', 4),
    island(room),
    [440, 600, 760].map(x => pendant(x, 250)),
    furnished
      ? [
          placed(430, 516, vase(decor.accent)),
          [440, 600, 760].map(x => placed(x, 750, stool(decor))),
        ]
      : '',
    vignette(),
  ];
};

export const balcony = (room: Room): Art => {
  const { decor, furnished, lit } = room;
  const wall = lit('#efe6d8');
  return [
    outlook(room),
    rect(0, 520, WIDTH, 150, vertical('#d6f1ff22', '#d6f1ff55')),
    line(
      `M0 520h${WIDTH}${series(5, index => `M${120 + index * 240} 520v150`)}`,
      '#262830',
      7,
    ),
    flooring(lit(decor.floor), 666),
    shape(
      'M0 0H1200V40L1120 76H80L0 40z',
      vertical(darker(decor.wood, 0.5), decor.wood),
    ),
    paired(
      shape('M0 30L80 76V666L0 730z', horizontal(darker(wall, 0.4), wall)),
      CENTRE,
    ),
    furnished
      ? [
          [390, 810].map(x => placed(x, 740, armchair(decor))),
          placed(CENTRE, 744, coffeeTable(decor), 0.7, 1),
        ]
      : '',
    placed(1010, 716, pottedPlant()),
    placed(180, 706, pottedPlant(), -0.75),
  ];
};
