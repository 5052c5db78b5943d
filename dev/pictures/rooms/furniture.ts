import { darker, glow, lighter, shadow } from '../colour';
import { LAMPLIGHT } from '../scenery/light';
import {
  type Art,
  disc,
  horizontal,
  line,
  oval,
  paired,
  placed,
  rect,
  shape,
  stamp,
  turned,
  vertical,
} from '../svg';
import { BRASS, type Decor } from './shell';

// Each piece stands with the middle of its foot on the origin.

const LINEN = '#f8f3ea';
const LEAF = '#6f9a4f';
const IRON = '#25242a';

const padded = (colour: string): string =>
  vertical(lighter(colour, 0.14), darker(colour, 0.18));

const cushion = (x: number, y: number, tilt: number, colour: string): Art =>
  placed(
    x,
    y,
    turned(
      tilt,
      shape(
        'M-36-34Q0-28 36-34Q30 0 36 34Q0 28-36 34Q-30 0-36-34z',
        padded(colour),
      ),
    ),
  );

export const sofa = ({ fabric, accent, wood }: Decor): Art => [
  shadow(0, 0, 310, 22),
  line('M-222 0l6-26M222 0l-6-26', wood, 10),
  rect(-236, -160, 472, 138, darker(fabric, 0.3), 20),
  [-213, -70, 73].map(x => [
    rect(x, -178, 140, 100, padded(fabric), 20),
    rect(x, -88, 140, 46, padded(lighter(fabric, 0.1)), 14),
  ]),
  paired([
    rect(210, -124, 48, 102, padded(fabric), 20),
    cushion(168, -120, 10, accent),
  ]),
  cushion(-112, -114, 6, LINEN),
];

export const armchair = ({ accent, wood }: Decor): Art =>
  stamp([
    shadow(0, 0, 96, 14),
    line('M-56 0l12-50M56 0l-12-50', wood, 8),
    shape(
      'M-72-70Q-80-176 0-176T72-70Q70-40 0-40T-72-70z',
      padded(darker(accent, 0.12)),
    ),
    rect(-60, -84, 120, 38, padded(lighter(accent, 0.12)), 18),
    placed(0, -110, cushion(0, 0, 4, LINEN), 0.9, 0.7),
  ]);

export const vase = (colour: string): Art => [
  line('M0-36Q-4-70-22-92M0-36Q4-76 16-102M0-36Q14-60 32-72', '#55763f', 2.5),
  oval(-22, -92, 7, 11, LEAF),
  oval(16, -102, 7, 11, LEAF),
  oval(32, -72, 7, 11, LEAF),
  shape('M-12 0Q-26-22-7-38v-8H7v8Q26-22 12 0z', padded(colour)),
];

export const coffeeTable = ({ wood, accent }: Decor): Art => [
  shadow(0, 0, 140, 16),
  rect(-70, -48, 140, 50, horizontal(wood, darker(wood, 0.45)), 14),
  oval(0, -46, 128, 20, '#bdb4a8'),
  oval(0, -53, 128, 20, LINEN),
  rect(-78, -66, 66, 11, accent, 2),
  placed(40, -54, vase(IRON), 0.8),
];

export const rug = ({ accent }: Decor): Art => [
  shape('M300 640H900L1030 790H170z', vertical('#efe6d6', '#b9ad9a')),
  line('M314 652H886L990 776H210z', darker(accent, 0.1), 4),
];

export const pottedPlant = (): Art => {
  const leaf = (colour: string): string =>
    stamp([
      line('M0 0V-120', '#2c5a38', 4),
      shape(
        'M0-96C-42-124-26-190 0-220C26-190 42-124 0-96z',
        horizontal([colour, 0.5], [darker(colour, 0.25), 0.5]),
      ),
    ]);
  return stamp([
    shadow(0, 0, 60, 10),
    placed(0, -60, [
      [-22, 2, 24].map(angle => turned(angle, leaf('#2a6e48'))),
      placed(
        0,
        0,
        [-42, -10, 14, 44].map(angle => turned(angle, leaf('#4a9a58'))),
        0.7,
      ),
    ]),
    shape(
      'M-42-78H42Q44-10 26 0H-26Q-44-10-42-78z',
      horizontal(LINEN, '#a89c8c'),
    ),
  ]);
};

export const lamp = (height: number): Art => [
  glow(0, -height, 130, 140, LAMPLIGHT, 0.7),
  line(`M0 0V${-height}M-22-2h44`, BRASS, 6),
  shape(`M-28 ${-height - 34}h56l12 58h-80z`, vertical('#fff8e2', '#ffd98f')),
];

/** A framed print of dunes, centred on the origin. */
export const print = ({ fabric, accent }: Decor): Art => [
  rect(-92, -62, 190, 132, '#0a0b1c33'),
  rect(-95, -66, 190, 130, IRON),
  rect(-90, -61, 180, 120, LINEN),
  disc(30, -18, 22, BRASS),
  shape('M-78 47V10Q-40-26 0 10T78 14V47z', accent),
  shape('M-78 47V36Q0 44 30 20T78 30V47z', darker(fabric, 0.15)),
];

export const bed = ({ fabric, accent, wood }: Decor): Art => [
  shadow(0, -12, 310, 22),
  rect(-200, -320, 400, 190, padded(fabric), 24),
  line('M-120-318v150M-40-318v150M40-318v150M120-318v150', '#0a0b1c26', 3),
  paired([
    rect(222, -168, 96, 70, padded(wood), 6),
    line('M234-98v24M306-98v24M256-134h28', BRASS, 4),
    placed(270, -168, lamp(84), 0.8),
    rect(10, -244, 166, 70, padded('#ffffff'), 24),
  ]),
  rect(-250, -60, 500, 54, darker(fabric, 0.35), 12),
  shape(
    'M-190-190H190L256-100Q264-60 254-36H-254Q-264-60-256-100z',
    vertical('#ffffff', [LINEN, 0.58], '#bdb4ac'),
  ),
  shape(
    'M-226-142H226L258-100Q266-66 260-48H-260Q-266-66-258-100z',
    vertical(lighter(accent, 0.12), [accent, 0.45], darker(accent, 0.35)),
  ),
  paired(placed(56, -202, cushion(0, 0, 4, accent), 1.1, 0.75)),
];

export const stool = ({ accent }: Decor): Art =>
  stamp([
    shadow(0, 0, 52, 8),
    line('M-34 0l12-120M34 0l-12-120M-29-44h58', IRON, 5),
    rect(-42, -146, 84, 32, padded(accent), 15),
  ]);

export const workstation = ({ wood, fabric }: Decor): Art =>
  stamp([
    shadow(0, -6, 150, 16),
    line('M-112-14v-116M112-14v-116M0-140v-30', IRON, 7),
    shape('M-108-152H108l18 20v10H-126v-10z', padded(lighter(wood, 0.3))),
    rect(-62, -240, 124, 76, IRON, 5),
    rect(-57, -235, 114, 64, vertical('#6cc0ff', '#3560c4')),
    line('M20-70v62M-22 4L20-10 62 4', IRON, 7),
    rect(-28, -84, 96, 22, darker(fabric, 0.3), 10),
    rect(-20, -176, 80, 88, padded(fabric), 20),
  ]);
