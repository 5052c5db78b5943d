export const WIDTH = 1200;
export const HEIGHT = 900;
export const CENTRE = WIDTH / 2;

/** SVG markup, or layers of it from back to front. */
export type Art = string | readonly Art[];

type Attributes = Readonly<Record<string, string | number>>;

/** A colour, spaced evenly unless it comes with an offset from 0 to 1. */
type Stop = string | readonly [colour: string, offset: number];

const markup = (art: Art): string =>
  typeof art === 'string' ? art : art.map(markup).join('');

const rounded = (value: string | number): string =>
  String(value).replace(/\d+\.\d{3,}/g, figure =>
    String(Number(Number(figure).toFixed(Number(figure) < 10 ? 2 : 0))),
  );

const tag = (name: string, attributes: Attributes, art: Art = ''): string => {
  const opening = Object.entries(attributes).reduce(
    (text, [key, value]) => `${text} ${key}="${rounded(value)}"`,
    name,
  );
  const content = markup(art);
  return content ? `<${opening}>${content}</${name}>` : `<${opening}/>`;
};

// Drawing is synchronous, so one table serves whichever picture is under way.
const definitions = new Map<string, { id: string; element: string }>();

const define = (name: string, attributes: Attributes, art: Art): string => {
  const key = tag(name, attributes, art);
  const id = definitions.get(key)?.id ?? `d${definitions.size}`;
  definitions.set(key, { id, element: tag(name, { id, ...attributes }, art) });
  return `#${id}`;
};

/** A whole SVG file. Gradients, clips and stamps must be made inside `draw`. */
export const svgFile = (draw: () => Art): string => {
  definitions.clear();
  const art = draw();
  const elements = [...definitions.values()].map(({ element }) => element);
  return tag(
    'svg',
    {
      xmlns: 'http://www.w3.org/2000/svg',
      width: WIDTH,
      height: HEIGHT,
      viewBox: `0 0 ${WIDTH} ${HEIGHT}`,
      fill: 'none',
      'stroke-linejoin': 'round',
    },
    [tag('defs', {}, elements), art],
  );
};

export const times = <Item>(
  count: number,
  make: (index: number) => Item,
): Item[] => Array.from({ length: count }, (_, index) => make(index));

/** Path data for many like shapes, which is far smaller than an element each. */
export const series = (
  count: number,
  make: (index: number) => string,
): string => times(count, make).join('');

export const box = (
  x: number,
  y: number,
  width: number,
  height: number,
): string => `M${x} ${y}h${width}v${height}h${-width}z`;

export const shape = (d: string, fill: string): string =>
  tag('path', { d, fill });

export const line = (d: string, stroke: string, width: number): string =>
  tag('path', { d, stroke, 'stroke-width': width });

export const rect = (
  x: number,
  y: number,
  width: number,
  height: number,
  fill: string,
  rx = 0,
): string =>
  rx
    ? tag('rect', { x, y, width, height, rx, fill })
    : shape(box(x, y, width, height), fill);

export const oval = (
  cx: number,
  cy: number,
  rx: number,
  ry: number,
  fill: string,
): string => tag('ellipse', { cx, cy, rx, ry, fill });

export const disc = (cx: number, cy: number, r: number, fill: string): string =>
  tag('circle', { cx, cy, r, fill });

export const ring = (
  cx: number,
  cy: number,
  r: number,
  stroke: string,
  width: number,
): string => tag('circle', { cx, cy, r, stroke, 'stroke-width': width });

/** Paints the picture from `top` to its foot. */
export const wash = (fill: string, top = 0): string =>
  rect(0, top, WIDTH, HEIGHT - top, fill);

const gradient = (
  name: string,
  attributes: Attributes,
  stops: Stop[],
): string => {
  const elements = stops.map((stop, index) => {
    const [colour, offset] =
      typeof stop === 'string' ? [stop, index / (stops.length - 1)] : stop;
    return tag('stop', { offset, 'stop-color': colour });
  });
  return `url(${define(name, attributes, elements)})`;
};

export const vertical = (...stops: Stop[]): string =>
  gradient('linearGradient', { x2: 0, y2: 1 }, stops);

export const horizontal = (...stops: Stop[]): string =>
  gradient('linearGradient', {}, stops);

export const radial = (...stops: Stop[]): string =>
  gradient('radialGradient', {}, stops);

export const tiled = (width: number, height: number, art: Art): string =>
  `url(${define('pattern', { width, height, patternUnits: 'userSpaceOnUse' }, art)})`;

/** Art that is stored once, however often it appears. */
export const stamp = (art: Art): string =>
  tag('use', { href: define('g', {}, art) });

export const clipped = (outline: string, art: Art): string =>
  tag(
    'g',
    {
      'clip-path': `url(${define('clipPath', {}, tag('path', { d: outline }))})`,
    },
    art,
  );

export const faded = (opacity: number, art: Art): string =>
  tag('g', { opacity }, art);

export const placed = (
  x: number,
  y: number,
  art: Art,
  scaleX = 1,
  scaleY = Math.abs(scaleX),
): string =>
  tag('g', { transform: `matrix(${scaleX} 0 0 ${scaleY} ${x} ${y})` }, art);

export const turned = (degrees: number, art: Art): string =>
  tag('g', { transform: `rotate(${degrees})` }, art);

/** The art and its mirror image about the upright line at `axis`. */
export const paired = (art: Art, axis = 0): Art => [
  stamp(art),
  placed(2 * axis, 0, stamp(art), -1),
];

/** The art upside down, as water or a polished floor at `level` shows it. */
export const reflection = (art: Art, level: number, opacity: number): string =>
  faded(opacity, placed(0, 2 * level, stamp(art), 1, -1));
