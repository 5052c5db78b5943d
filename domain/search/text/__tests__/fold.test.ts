import { fold, titleWords } from '../fold';

test('folds case, marks, letter variants and digits', () => {
  expect(fold('Huracán شَقّـة للإيجار أبوظبى ٢٠٢٠')).toBe(
    'huracan شقه للايجار ابوظبي 2020',
  );
});

test.each([
  ['Sea Views', 'sea view'],
  ['balconies', 'balcony'],
  ["maid's", 'maid'],
  ['7seater', '7-seater'],
  ['بالحديقة', 'حدائق'],
  ['الشاشات', 'شاشه'],
  ['GCCخليجي', 'gcc خليجية'],
])('"%s" and "%s" are the same words', (one, other) => {
  expect(titleWords(one)).toEqual(titleWords(other));
});

test('keeps short words and codes whole, each once', () => {
  expect(titleWords('V8 4x4 | glass, bus, GPS 🔥 v8')).toEqual([
    'v8',
    '4x4',
    'glass',
    'bus',
    'gps',
  ]);
});
