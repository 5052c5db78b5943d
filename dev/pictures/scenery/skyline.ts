import { alpha } from '../colour';
import {
  type Art,
  box,
  line,
  paired,
  placed,
  rect,
  series,
  shape,
  tiled,
  times,
  vertical,
  WIDTH,
} from '../svg';
import { HORIZON, LAMPLIGHT, type Scene } from './light';

/** A fill of small windows, of which some are lit after dark. */
export const windowSpecks = ({ light }: Scene): string =>
  light.lampsOn
    ? tiled(
        63,
        84,
        shape(
          series(22, index =>
            box(
              ((index * index + index * 3 + (index % 4)) % 7) * 9,
              ((index * 5 + Math.floor(index / 7)) % 7) * 12,
              4,
              5,
            ),
          ),
          alpha(LAMPLIGHT, 0.85),
        ),
      )
    : tiled(9, 12, rect(0, 0, 7, 4, '#ffffff38'));

const spire = ({ lit }: Scene): Art => {
  const half = 'M0 0h40v-90h-8v-70h-7v-60h-7v-55h-6v-45h-5v-40h-4L0-450z';
  return [
    placed(1, 0, shape(half, lit('#b9cde2', 0.3)), -1, 1.02),
    shape(half, lit('#54708f', 0.3)),
  ];
};

const sail = ({ lit }: Scene): Art => [
  shape('M0 0v-300Q160-200 118 0z', lit('#ffffff', 0.15)),
  shape('M0 0v-290Q92-180 72 0z', lit('#3f7fba', 0.3)),
  line(
    'M0 0v-370M0-70h80M0-140h74M0-210h52M-34-262h124',
    lit('#ffffff', 0.15),
    7,
  ),
];

const twins = ({ lit }: Scene): Art => [
  shape(
    'M-74 0v-280l54-56v-44h3V0zM18 0v-330h3v40l50 50V0z',
    lit('#8fa9c4', 0.3),
  ),
  shape('M-38 0v-317l21-21V0zM50 0v-261l21 21V0z', lit('#46617f', 0.3)),
];

const mosque = ({ light, lit }: Scene): Art => {
  const stone = light.lampsOn ? '#e9dcf0' : lit('#fffaf2', 0.08);
  const dome = shape(
    'M-44 0v-34C-78-84-24-112-2-130v-24h4v24C24-112 78-84 44-34V0z',
    vertical(stone, lit('#d9cfd0', 0.3)),
  );
  return [
    placed(0, -110, dome, 1.2),
    paired([
      placed(112, -84, dome, 0.72),
      shape(
        'M190 0v-170h-5v-9h8v-62h-5v-8h8v-34q-4-12 6-22v-18h2v18q10 10 6 22v34h8v8h-5v62h8v9h-5V0zM-1 0v-112h72v26h100v26h90V0z',
        vertical(stone, lit('#d9cfd0', 0.3)),
      ),
      shape(
        series(8, index => `M${7 + index * 31} 0v-32q0-10 9-16 9 6 9 16V0z`),
        light.lampsOn ? LAMPLIGHT : lit('#8c86a0', 0.4),
      ),
    ]),
  ];
};

const blocks = (scene: Scene, tallest: number, distance: number): Art => {
  const { lit, random } = scene;
  const towers = times(17, index => {
    const width = random.integer(10, 16) * 4;
    const roof = random.pick([
      `h${width}`,
      `l${width}-24v24`,
      `h8v-14h${width - 16}v14h8`,
      `l${width / 2 - 1}-20 1-34 1 34 ${width / 2 - 1} 20`,
      `q${width / 2}-44 ${width} 0`,
    ]);
    return {
      x: index * 72 + random.integer(-18, 18),
      height: random.integer(tallest * 0.35, tallest),
      width,
      roof,
    };
  });
  const outline = towers
    .map(({ x, height, roof }) => `M${x} 0v${-height}${roof}V0z`)
    .join('');
  const sides = towers
    .map(({ x, height, width }) => box(x + width, 0, -width / 4, -height))
    .join('');
  return [
    shape(outline, lit('#5d7899', distance)),
    distance < 0.5
      ? [shape(outline, windowSpecks(scene)), shape(sides, '#0a103030')]
      : '',
  ];
};

const mist = ({ light }: Scene): Art =>
  rect(
    0,
    -130,
    WIDTH,
    130,
    vertical(alpha(light.horizon, 0), alpha(light.horizon, 0.5)),
  );

const landmarkSpot = ({ random }: Scene): number =>
  random.pick([290, 720]) + random.integer(0, 170);

export const skyline = (scene: Scene): Art =>
  placed(0, HORIZON, [
    blocks(scene, 300, 0.8),
    placed(
      landmarkSpot(scene),
      0,
      scene.random.pick([spire, spire, twins])(scene),
    ),
    blocks(scene, 240, 0.35),
    mist(scene),
  ]);

export const farShore = (scene: Scene): Art =>
  placed(0, HORIZON - 50, [
    blocks(scene, 120, 0.75),
    placed(landmarkSpot(scene), 0, scene.random.pick([sail, mosque])(scene)),
    mist(scene),
  ]);
