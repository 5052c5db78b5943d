export const CATEGORIES = ['property', 'car', 'number'] as const;

export type Category = (typeof CATEGORIES)[number];
