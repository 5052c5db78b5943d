import type { Bilingual } from '../locale';

export const EMIRATES = [
  'abu-dhabi',
  'dubai',
  'sharjah',
  'ajman',
  'umm-al-quwain',
  'ras-al-khaimah',
  'fujairah',
] as const;

export type Emirate = (typeof EMIRATES)[number];

export interface Coordinates {
  lat: number;
  lng: number;
}

export const EMIRATE_NAMES: Record<Emirate, Bilingual> = {
  'abu-dhabi': { en: 'Abu Dhabi', ar: 'أبوظبي' },
  dubai: { en: 'Dubai', ar: 'دبي' },
  sharjah: { en: 'Sharjah', ar: 'الشارقة' },
  ajman: { en: 'Ajman', ar: 'عجمان' },
  'umm-al-quwain': { en: 'Umm Al Quwain', ar: 'أم القيوين' },
  'ras-al-khaimah': { en: 'Ras Al Khaimah', ar: 'رأس الخيمة' },
  fujairah: { en: 'Fujairah', ar: 'الفجيرة' },
};

/** Where a map opens. Exclaves mean that a pin never decides the emirate. */
export const EMIRATE_CENTRES: Record<Emirate, Coordinates> = {
  'abu-dhabi': { lat: 24.45, lng: 54.4 },
  dubai: { lat: 25.18, lng: 55.29 },
  sharjah: { lat: 25.33, lng: 55.41 },
  ajman: { lat: 25.4, lng: 55.48 },
  'umm-al-quwain': { lat: 25.53, lng: 55.57 },
  'ras-al-khaimah': { lat: 25.78, lng: 55.95 },
  fujairah: { lat: 25.12, lng: 56.33 },
};

export const UAE_BOUNDS = { south: 22.5, north: 26.2, west: 51.4, east: 56.5 };

export const isInUae = ({ lat, lng }: Coordinates): boolean =>
  lat >= UAE_BOUNDS.south &&
  lat <= UAE_BOUNDS.north &&
  lng >= UAE_BOUNDS.west &&
  lng <= UAE_BOUNDS.east;
