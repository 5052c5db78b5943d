import type { IdentityPart } from '../../domain/trust/identity';

const BUST =
  '<circle cx="0" cy="-40" r="52" fill="#C9A27E"/><path d="M-95 120a95 100 0 0 1 190 0Z" fill="#3B4A6B"/>';

const lines = (x: number, widths: number[]): string =>
  widths
    .map(
      (width, index) =>
        `<rect x="${x}" y="${170 + index * 46}" width="${width}" height="18" rx="9" fill="#9AA7B5"/>`,
    )
    .join('');

const CARD =
  '<rect width="640" height="400" rx="28" fill="#E8EEF2"/><text x="320" y="90" font-size="48" font-family="sans-serif" text-anchor="middle" fill="#C8102E">SPECIMEN</text>';

const DRAWINGS: Record<IdentityPart, string> = {
  front: `${CARD}<g transform="translate(130 240) scale(.85)">${BUST}</g>${lines(260, [320, 260, 290, 180])}`,
  back: CARD + lines(50, [540, 540, 540, 380]),
  selfie: `<rect width="640" height="400" fill="#7FA3C4"/><g transform="translate(320 220) scale(1.5)">${BUST}</g>`,
};

/** A picture for the demo's identity check, which nobody could take for a document. */
export const drawSpecimen = (part: IdentityPart): string =>
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 640 400">${DRAWINGS[part]}</svg>`;
