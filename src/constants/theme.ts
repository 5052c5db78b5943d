export const COLORS = {
  page: '#08090C',
  card: '#13151B',
  raised: '#1C1F28',
  line: 'rgba(255,255,255,0.06)',
  edge: 'rgba(255,255,255,0.14)',
  scrim: 'rgba(8,9,12,0.72)',
  clear: 'transparent',
  text: '#F6F7FB',
  muted: 'rgba(246,247,251,0.62)',
  /** Text on a filled blue, green or gold surface. */
  ink: '#06101E',
  action: '#4DA3FF',
  actionDeep: '#1C5FC4',
  /** For boosts alone. */
  gold: '#FFD166',
  good: '#67E8B6',
  bad: '#FF7A8E',
  caution: '#FFA94D',
  heart: '#FF5D7A',
} as const;

export type Color = keyof typeof COLORS;

/** A faint ground for text of the same colour. */
export const TINTS = {
  muted: 'rgba(255,255,255,0.07)',
  action: 'rgba(77,163,255,0.14)',
  gold: 'rgba(255,209,102,0.13)',
  good: 'rgba(103,232,182,0.13)',
  bad: 'rgba(255,122,142,0.13)',
  caution: 'rgba(255,169,77,0.13)',
} as const;

export type Tone = keyof typeof TINTS;

export const PLATE_COLORS = {
  face: '#F7F7F2',
  classicFace: '#E9D9B8',
  ink: '#111111',
  red: '#C8102E',
  green: '#00843D',
  blue: '#0B5CAB',
  orange: '#E87722',
  sand: '#8A6A3B',
  glow: '#27344F',
} as const;

export const MARGIN = 18;
export const TOUCH = 44;

export const RADIUS = {
  hero: 24,
  large: 22,
  row: 16,
  field: 12,
  round: 999,
} as const;

export const DOCK = { height: 64, clearance: 96 } as const;

export const SURFACE = {
  backgroundColor: COLORS.card,
  borderColor: COLORS.line,
  borderWidth: 1,
  borderRadius: RADIUS.row,
} as const;

export const CENTRED = {
  alignItems: 'center',
  justifyContent: 'center',
} as const;
