import { darker, glow, mix } from '../colour';
import { LAMPLIGHT, type Scene } from '../scenery/light';
import { type Art, box, line, rect, series, shape, vertical } from '../svg';

/** A rectangle of a façade. */
export type Frame = readonly [
  x: number,
  y: number,
  width: number,
  height: number,
];

export const STREET_LEVEL = 620;
export const RENDERS = ['#fbf8f2', '#f3e6d0', '#ecd5b4', '#e9e7e4'];
export const METALWORK = '#23262f';

/** Glass that mirrors the sky by day and glows after dark. */
export const glassFill = ({ light }: Scene): string =>
  light.lampsOn
    ? vertical('#ffe7b0', '#eb9a4c')
    : vertical(mix('#3d7ba8', light.midSky, 0.5), '#1b344e');

export const glazed = (scene: Scene, frame: Frame, panes: number): Art => {
  const [x, y, width, height] = frame;
  const bars = series(
    panes - 1,
    index => `M${x + (width * (index + 1)) / panes} ${y}v${height}`,
  );
  return [
    rect(...frame, glassFill(scene)),
    shape(
      `M${x + width * 0.4} ${y}h${width * 0.3}l${-width * 0.3} ${height}h${-width * 0.3}z`,
      '#ffffff22',
    ),
    rect(x, y, width, 9, '#0a0b1c38'),
    line(box(...frame) + bars, METALWORK, 3.5),
  ];
};

/** A wall with its shaded return, which gives a flat block depth. */
export const block = ({ lit }: Scene, frame: Frame, colour: string): Art => {
  const [x, y, width, height] = frame;
  return [
    shape(
      `M${x + width - 1} ${y}l31 12V${y + height}h-31z`,
      darker(lit(colour), 0.34),
    ),
    rect(...frame, vertical(lit(colour), darker(lit(colour), 0.1))),
  ];
};

/** A projecting roof or floor, and the shadow under it. */
export const slab = (
  { lit }: Scene,
  x: number,
  y: number,
  width: number,
): Art => [
  rect(x + 14, y + 15, width - 28, 30, vertical('#0a0b1c55', '#0a0b1c00')),
  rect(x, y, width, 16, lit('#ffffff')),
];

export const slats = ({ lit }: Scene, frame: Frame, colour: string): Art => {
  const [x, y, width, height] = frame;
  return [
    rect(...frame, lit(colour)),
    line(
      series(
        Math.floor(width / 10),
        index => `M${x + 5 + index * 10} ${y}v${height}`,
      ),
      '#0a0b1c38',
      2,
    ),
  ];
};

export const balustrade = (
  { lit }: Scene,
  x: number,
  y: number,
  width: number,
): Art => [
  rect(x, y - 36, width, 36, '#bfe4f544'),
  line(`M${x} ${y}v-36h${width}v36`, lit('#e8f1f6'), 2),
];

export const wallLamp = ({ light }: Scene, x: number, y: number): Art => [
  light.lampsOn ? glow(x, y, 36, 66, LAMPLIGHT, 0.85) : '',
  rect(x - 3, y - 9, 6, 18, light.lampsOn ? '#fff6dc' : METALWORK),
];

export const archway = (scene: Scene, [x, y, width, height]: Frame): Art => {
  const half = width / 2;
  const outline = `M${x} ${y + height}V${y + half}q0 ${-half * 0.7} ${half} ${-half}q${half} ${half * 0.3} ${half} ${half}V${y + height}z`;
  return [
    line(outline, scene.lit('#fffaf0'), 11),
    shape(outline, glassFill(scene)),
    line(
      `${outline}M${x + half} ${y}v${height}M${x} ${y + half + 4}h${width}`,
      '#40291c',
      2.5,
    ),
  ];
};
