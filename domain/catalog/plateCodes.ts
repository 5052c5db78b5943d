import type { Emirate } from './emirates';

const numbered = (last: number): string[] =>
  Array.from({ length: last }, (_, index) => String(index + 1));

/** Authorities keep adding codes, so an unlisted one is flagged, never refused. */
export const PLATE_CODES: Record<Emirate, readonly string[]> = {
  'abu-dhabi': [...numbered(23).filter(code => code !== '3'), '50'],
  dubai: [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ', 'AA', 'BB', 'CC', 'DD', 'EE'],
  sharjah: numbered(4),
  ajman: [...'ABCDEFHK'],
  'umm-al-quwain': [...'ABCDEFGHIJKLMNX'],
  'ras-al-khaimah': [...'ABCDIKMNSVXYZ'],
  fujairah: [...'ABCDEFGHIJKLMNOPRSTVXZ'],
};

export const isKnownPlateCode = (emirate: Emirate, code: string): boolean =>
  PLATE_CODES[emirate].includes(code.toUpperCase());
