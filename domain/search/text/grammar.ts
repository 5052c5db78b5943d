import type { FieldKey } from '../../listing/fields';

// The small words around figures and names, written as in vocabulary.ts.

/** Usually after the figure. */
export const UNIT_WORDS: Partial<Record<FieldKey, string>> = {
  priceAED: 'aed|dirham|dh|dhs|درهم|دراهم|د إ',
  mileage: 'km|kms|kilometer|kilometre|كم|كيلو|كيلومتر',
  horsepower: 'hp|bhp|horsepower|حصان',
  bedrooms: 'bedroom|bed|br|bhk|bd|bdr|room|غرفة|غرفة نوم',
  bathrooms: 'bathroom|bath|ba|حمام',
  sizeSqft: 'sqft|square feet|square foot|sq feet|ft|ft2|قدم|قدم مربع',
  cheques: 'cheque|check|chq|payment|شيك|دفعة',
  digitCount: 'digit|أرقام|خانة',
};

const SQFT_IN_SQUARE_METRE = 10.7639;
const KM_IN_MILE = 1.609344;

export const CONVERTED_UNITS: readonly [FieldKey, number, string][] = [
  [
    'sizeSqft',
    SQFT_IN_SQUARE_METRE,
    'sqm|m2|square meter|square metre|متر|متر مربع',
  ],
  ['mileage', KM_IN_MILE, 'mile|ميل'],
];

/** Usually before the figure. */
export const LABEL_WORDS: Partial<Record<FieldKey, string>> = {
  priceAED: 'price|priced|budget|سعر|ميزانية|ميزانيتي',
  year: 'model|year|موديل|سنة',
  mileage: 'mileage|ممشى|ماشي|عداد',
  sizeSqft: 'size|مساحة',
};

/** A period only straight after a price, as in `5000/month`. */
export const PERIOD_NOUNS = {
  yearly: 'year|yr|pa|سنة',
  monthly: 'month|mo|pm|شهر',
  weekly: 'week|أسبوع',
  daily: 'day|night|يوم|ليلة',
};

export const FIGURE_WORDS: Record<number, string> = {
  1: 'one',
  2: 'two',
  3: 'three|ثلاث',
  4: 'four|أربع',
  5: 'five|خمس',
  6: 'six|ست|ستة',
  7: 'seven|سبع',
  500_000: 'half a million|نصف مليون|نص مليون',
  1_000_000: 'a million|one million|مليون',
  1_500_000: 'مليون ونص|مليون ونصف',
  2_000_000: 'two million|مليونين',
};

export const CUE_WORDS = {
  max: '<|under|below|less than|cheaper than|up to|max|maximum|within|at most|not more than|no more than|أقل من|أقل|تحت|دون|حتى|لغاية|حد أقصى|بحدود|حدود|لا يتجاوز|لا تتجاوز|لا يزيد عن|أرخص من',
  min: '>|over|above|more than|at least|min|minimum|since|starting from|أكثر من|أعلى من|أكبر من|فوق|لا يقل عن|لا تقل عن|حد أدنى',
  before: 'before|older than|قبل|أقدم من',
  after: 'after|newer than|بعد|أحدث من',
  orLess:
    'or less|or under|or below|or older|and below|and older|أو أقل|وأقل|فأقل|كحد أقصى',
  orMore:
    '+|or more|or above|or newer|or later|and above|and up|and newer|onwards|أو أكثر|أو أحدث|وأكثر|فأكثر|وفوق|وما فوق|فما فوق|على الأقل',
  from: 'from|من',
  between: 'between|بين|ما بين',
  to: '~|to|till|until|إلى|حتى|لغاية|ل',
  and: 'and|و',
  or: 'or|أو',
  in: 'in|at|on|near|في|ب|منطقة|قرب',
  startsWith:
    'starts with|starting with|begins with|beginning with|starts|starting|prefix|يبدأ|تبدأ|يبدأ ب|تبدأ ب|بدايته|بدايتها',
  endsWith:
    'ends with|ending with|ends in|ending in|ends|ending|ينتهي|تنتهي|ينتهي ب|تنتهي ب|نهايته|نهايتها',
  contains: 'contains|containing|يحتوي|تحتوي|يحتوي على|تحتوي على|فيه|فيها',
  code: 'code|category|letter|كود|رمز|فئة|حرف',
  filler:
    'a|an|the|of|for|with|by|is|i|im|am|me|my|we|any|per|around|about|only|please|urgent|urgently|cheap|available|direct|wanted|want|want a|want to buy|wtb|need|need a|needed|required|looking|looking for a|searching|seeking|find|show|spec|specification|import|imported|colour|color|transmission|gear|area|hall|uae|for sale|sale|buy|class|series|' +
    'مطلوب|أبحث|أدور|أريد|أبغى|أبي|أبا|محتاج|أحتاج|عن|على|مع|أي|لي|فقط|حوالي|عاجل|رخيص|مميز|مباشر|مواصفات|وارد|لون|قير|جير|صالة|إمارة|للبيع|شراء|كلاس',
};

export type Cue = keyof typeof CUE_WORDS;

/** The next word is then not what is wanted: `no warranty`, `مقاعد حمراء`. */
export const CANCELS_NEXT =
  'no|not|non|without|like|as|غير|بدون|بلا|ليس|مش|مو|شبه|داخل|داخلي|مقاعد|كراسي|جلد|سقف|تواير|إطارات|رنجات|مطبخ|شكل|حارس';

/** The word before then describes only a part: `red interior`, `new tyres`. */
export const CANCELS_PREVIOUS =
  'interior|inside|seat|leather|roof|tyre|tire|rim|wheel|battery|shape|door|window|kitchen|badge|edition|view|facing|park|parking';
