import { darker, glow, lighter } from '../colour';
import { HORIZON, type Scene } from '../scenery/light';
import { sky } from '../scenery/sky';
import { skyline } from '../scenery/skyline';
import { dunes, mountains, sand } from '../scenery/terrain';
import {
  type Art,
  CENTRE,
  disc,
  line,
  paired,
  placed,
  rect,
  ring,
  series,
  shape,
  stamp,
  times,
  turned,
  vertical,
  wash,
} from '../svg';
import { type Car, CHROME, TRIM } from './car';

const BACKLIGHT = '#58b4ff';

const roadAhead = (scene: Scene): Art =>
  placed(0, -190, [
    sky(scene),
    sand(scene),
    placed(
      0,
      HORIZON * 0.35,
      scene.random.pick([skyline, dunes, mountains])(scene),
      1,
      0.65,
    ),
    shape('M585 546h30L1100 660H100z', scene.lit('#454957', 0.1)),
    shape('M599 550h2l1 12h-4zM597 572h6l3 24h-12z', '#ffffffcc'),
  ]);

const dial = (needle: number): Art => [
  stamp([
    disc(0, 0, 47, '#05070c'),
    ring(0, 0, 47, BACKLIGHT, 2.5),
    times(9, index => turned(60 + index * 30, line('M0 34v8', '#e8f2ff', 2))),
  ]),
  turned(needle, line('M0-6V38', '#ff5348', 3)),
  disc(0, 0, 7, '#3a3f4c'),
];

const vent = (x: number, width: number): Art => [
  rect(x - 3, 597, width + 6, 42, CHROME, 14),
  rect(x, 600, width, 36, '#07080c', 12),
  line(
    series(3, index => `M${x + 8} ${609 + index * 9}h${width - 16}`),
    '#565c69',
    2,
  ),
];

const navigation = (): Art => [
  rect(0, 0, 310, 160, '#05060a', 14),
  rect(9, 9, 292, 142, vertical('#17305a', '#0c1830'), 8),
  shape('M110 9h110Q170 60 110 84z', '#1a5c8a'),
  line(
    'M110 120L290 14M150 151L301 66M180 60l70 91M240 30l61 76',
    '#3a5580',
    4,
  ),
  line('M178 136L222 111 196 70 262 31', BACKLIGHT, 7),
  disc(178, 136, 9, '#ffffff'),
  rect(22, 22, 74, 70, vertical('#ff9a62', '#b83f8c'), 8),
  line('M22 110h74M22 128h46', '#aebbd4', 6),
];

const steeringWheel = ({ leather }: Car): Art => [
  ring(0, 14, 164, '#00000055', 44),
  shape(
    'M-156-26Q0-52 156-26V26L70 44 32 156H-32L-70 44-156 26z',
    vertical('#2c2f38', '#111218'),
  ),
  paired([
    line('M146 26L68 46 30 146', CHROME, 5),
    rect(82, -16, 52, 32, '#07080c', 9),
    line('M92 0h12m8 0h12', '#c9d4e6', 4),
  ]),
  ring(0, 0, 164, vertical('#383b46', '#111218'), 34),
  ring(0, 0, 173, vertical('#ffffff55', ['#ffffff00', 0.4]), 3),
  rect(-66, -48, 132, 112, vertical(leather, darker(leather, 0.5)), 48),
  ring(0, 4, 20, CHROME, 4),
];

export const dashboard = (car: Car, scene: Scene): Art => {
  const { leather, paint } = car;
  const hide = vertical(lighter(leather, 0.1), darker(leather, 0.55));
  return [
    roadAhead(scene),
    shape(
      'M90 470Q600 376 1110 470z',
      vertical(lighter(paint, 0.25), darker(paint, 0.2)),
    ),
    wash('#090a0e', 640),
    paired(
      shape(
        'M0 0H601V52Q300 52 170 76Q140 84 128 120L30 480H0z',
        vertical('#2c2e37', TRIM),
      ),
      CENTRE,
    ),
    line('M600 50v40', TRIM, 16),
    rect(510, 80, 180, 54, TRIM, 22),
    rect(518, 87, 164, 40, vertical(scene.light.zenith, scene.light.haze), 17),
    shape(
      'M0 470Q600 410 1200 470V660H0z',
      vertical('#363944', ['#15161c', 0.5]),
    ),
    shape('M0 590Q600 556 1200 590V750Q600 700 0 750z', hide),
    line('M0 588Q600 554 1200 588', BACKLIGHT, 4),
    line('M0 690Q600 650 1200 690', lighter(leather, 0.3), 1.5),
    glow(800, 574, 420, 30, BACKLIGHT, 0.3),
    vent(50, 110),
    vent(640, 120),
    vent(780, 120),
    vent(1050, 110),
    shape('M640 664H900L960 900H590z', vertical('#23252e', '#0c0d12')),
    line('M640 664L590 900M900 664L960 900', CHROME, 4),
    [690, 770, 850].map(x => [
      disc(x, 706, 20, '#07080c'),
      ring(x, 706, 20, CHROME, 4),
    ]),
    rect(728, 800, 90, 90, '#050609', 18),
    rect(746, 764, 54, 84, hide, 22),
    placed(615, 410, navigation()),
    rect(240, 448, 290, 132, '#08090e', 60),
    placed(320, 520, dial(110)),
    placed(450, 520, dial(170)),
    placed(385, 618, steeringWheel(car)),
  ];
};
