import { alpha, darker } from '../colour';
import type { Scene } from '../scenery/light';
import { desert, downtown, foothills } from '../scenery/places';
import { framingPalms, palm, shrub } from '../scenery/plants';
import { road } from '../scenery/terrain';
import {
  type Art,
  box,
  clipped,
  disc,
  line,
  placed,
  rect,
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
  block,
  glazed,
  METALWORK,
  RENDERS,
  slab,
  slats,
  STREET_LEVEL,
  wallLamp,
} from './parts';

const LIVERIES = ['#1f7a72', '#c2453c', '#27549c', '#d08a26'];

export const shopFront = (scene: Scene): Art => {
  const { lit, random } = scene;
  const stripes = (first: number): string =>
    series(5 - first, index => {
      const stripe = index * 2 + first;
      return `M${10 + stripe * 20} 424h20L${(stripe + 1) * 24 - 8} 478v8a12 10 0 0 1-24 0v-8z`;
    });
  const unit = stamp([
    glazed(scene, [10, 440, 180, 178], 2),
    rect(10, 480, 180, 40, vertical('#0a0b1c77', '#0a0b1c00')),
    shape(stripes(0), lit(random.pick(LIVERIES))),
    shape(stripes(1), lit('#fff8ec')),
    [36, 116].map(x => archway(scene, [x, 276, 48, 90])),
  ]);
  return [
    downtown(scene),
    road(scene, STREET_LEVEL),
    block(scene, [230, 240, 720, 380], random.pick(RENDERS)),
    slab(scene, 214, 228, 780),
    slab(scene, 222, 388, 744),
    times(3, index => placed(256 + index * 234, 0, unit)),
    [473, 707].map(x => [wallLamp(scene, x, 526), shrub(scene, x, 626, 0.45)]),
    framingPalms(scene, 630),
  ];
};

export const warehouse = (scene: Scene): Art => {
  const { lit, random } = scene;
  const livery = lit(random.pick(LIVERIES));
  const door = stamp([
    rect(-8, 452, 166, 168, METALWORK),
    rect(0, 460, 150, 160, vertical(darker(livery, 0.3), livery)),
    line(
      series(10, index => `M0 ${472 + index * 15}h150`),
      '#0a0b1c44',
      2,
    ),
    line('M-18 626v-48M168 626v-48', lit('#ffc832'), 9),
    wallLamp(scene, 75, 432),
  ]);
  return [
    random.pick([desert, foothills])(scene),
    road(scene, STREET_LEVEL - 14),
    clipped('M220 620V350L600 256 980 350V620z', [
      slats(scene, [220, 250, 760, 370], '#e4e7ec'),
      line('M200 372L600 274 1000 372', '#0a0b1c33', 30),
    ]),
    line('M198 354L600 254 1002 354', livery, 20),
    glazed(scene, [400, 350, 400, 44], 8),
    times(3, index => placed(290 + index * 235, 0, door)),
    slats(scene, [10, 530, 180, 92], '#c2553c'),
    palm(scene, 1070, 622, -0.85),
  ];
};

const marker = (x: number, y: number): Art =>
  placed(x, y, [
    shape(
      'M0 0C-20-44-52-70-52-108a52 52 0 0 1 104 0C52-70 20-44 0 0z',
      vertical('#4da3ff', '#1c5fc4'),
    ),
    disc(0, -108, 20, '#ffffff'),
  ]);

export const plot = (scene: Scene): Art => {
  const bounds = 'M370 572H850L1020 680H180z';
  const corners = [
    [370, 572],
    [850, 572],
    [1020, 680],
    [180, 680],
  ] as const;
  return [
    scene.random.pick([desert, foothills])(scene),
    framingPalms(scene, 570),
    shape(bounds, '#ffffff30'),
    line(bounds, '#ffffff', 5),
    corners.map(([x, y]) => [
      line(`M${x} ${y}v-70`, '#ffffff', 5),
      shape(`M${x} ${y - 72}l40 14-40 14z`, '#f0453c'),
    ]),
    marker(600, 622),
  ];
};

export const sitePlan = ({ random }: Scene): Art => {
  const neighbour = (x: number, y: number): Art => {
    const width = random.integer(110, 160);
    return placed(x, y, [
      rect(0, 0, 220, 250, '#7fa564', 6),
      rect(36, 42, width, 120, '#0a0b1c44'),
      rect(24, 28, width, 120, random.pick(RENDERS)),
      line(box(36, 40, width - 50, 70), '#0a0b1c22', 4),
      rect(random.integer(24, 70), 182, 84, 42, '#3cc4dc', 8),
      times(3, index =>
        disc(192, 60 + index * 76, random.integer(14, 23), '#2f6a42'),
      ),
    ]);
  };
  return [
    wash('#e3c08c'),
    times(5, column =>
      [10, 280, 680].map(y =>
        column === 2 && y === 280 ? '' : neighbour(10 + column * 240, y),
      ),
    ),
    rect(0, 550, WIDTH, 110, '#454955'),
    line(
      series(15, index => `M${index * 84} 605h44`),
      '#ffffffaa',
      4,
    ),
    rect(490, 280, 220, 250, alpha('#ffffff', 0.25)),
    line(box(490, 280, 220, 250), '#ffffff', 8),
    marker(600, 470),
  ];
};
