export const FONTS = {
  latin: {
    regular: 'Manrope-Medium',
    strong: 'Manrope-Bold',
    heavy: 'Manrope-ExtraBold',
  },
  figures: {
    regular: 'JetBrainsMono-Medium',
    strong: 'JetBrainsMono-Bold',
    heavy: 'JetBrainsMono-Bold',
  },
  arabic: {
    regular: 'IBMPlexSansArabic-Regular',
    strong: 'IBMPlexSansArabic-SemiBold',
    heavy: 'IBMPlexSansArabic-Bold',
  },
} as const;

export interface TypeStyle {
  size: number;
  weight: keyof typeof FONTS.latin;
  /** Letter spacing as a share of the size. Arabic takes none. */
  tracking?: number;
  capitals?: true;
  figures?: true;
}

export const TYPE = {
  display: { size: 30, weight: 'heavy', tracking: -0.03 },
  title: { size: 22, weight: 'heavy', tracking: -0.025 },
  heading: { size: 20, weight: 'heavy', tracking: -0.02 },
  strong: { size: 15, weight: 'strong', tracking: -0.01 },
  body: { size: 15, weight: 'regular' },
  label: { size: 13, weight: 'strong' },
  small: { size: 13, weight: 'regular' },
  caption: { size: 12, weight: 'regular' },
  tag: { size: 11, weight: 'heavy' },
  kicker: { size: 11, weight: 'heavy', tracking: 0.12, capitals: true },
  figureHuge: { size: 30, weight: 'heavy', tracking: -0.04, figures: true },
  figureLarge: { size: 22, weight: 'heavy', tracking: -0.04, figures: true },
  figure: { size: 17, weight: 'strong', tracking: -0.04, figures: true },
  figureSmall: { size: 13, weight: 'strong', tracking: -0.03, figures: true },
} as const satisfies Record<string, TypeStyle>;

export type TypeName = keyof typeof TYPE;
