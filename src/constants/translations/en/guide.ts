export const guide = {
  title: 'Price guide',
  similar: 'Similar listings',
  typical: 'Typical asking price',
  range: 'Usually from {{low}} to {{high}}',
  verdicts: {
    low: 'Below the usual range',
    fair: 'Within the usual range',
    high: 'Above the usual range',
  },
  disagrees: 'Similar listings vary too much to judge this price.',
  basis_one:
    'From {{count}} similar listing. These are asking prices, not sale prices.',
  basis_other:
    'From {{count}} similar listings. These are asking prices, not sale prices.',
  figures: {
    low: 'Lower',
    typical: 'Typical',
    high: 'Higher',
  },
  pricesBasis: 'Asking prices in AED, from the newest {{total}}.',
  rentsBasis: 'Yearly asking rents in AED, from the newest {{total}}.',
};
