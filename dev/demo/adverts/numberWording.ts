import { type Emirate, EMIRATE_NAMES } from '../../../domain/catalog/emirates';
import {
  type NumberPattern,
  patternsOf,
} from '../../../domain/listing/numberPatterns';
import type { Bilingual } from '../../../domain/locale';
import { advertText, type Author, headline, type Wording } from './draft';

const PATTERN_HOOKS: Record<NumberPattern | 'none', Bilingual> = {
  allAlike: { en: 'All digits alike', ar: 'مكرر بالكامل' },
  run: { en: 'In sequence', ar: 'رقم متسلسل' },
  palindrome: { en: 'Mirror number', ar: 'رقم متناظر' },
  round: { en: 'Round number', ar: 'رقم أصفار' },
  alternating: { en: 'Alternating pair', ar: 'رقم متناوب' },
  repeating: { en: 'Repeating digits', ar: 'أرقام مكررة' },
  none: { en: 'Easy to remember', ar: 'سهل الحفظ' },
};

const PLATE_TERMS: Bilingual[] = [
  { en: 'Ownership certificate in hand', ar: 'شهادة الملكية موجودة' },
  { en: 'Same-day transfer', ar: 'التنازل في نفس اليوم' },
  { en: 'Not on a vehicle', ar: 'غير مركّب على سيارة' },
  { en: 'The buyer pays the transfer fee', ar: 'رسوم التنازل على المشتري' },
];

const MOBILE_TERMS: Bilingual[] = [
  { en: "Transfer at the operator's shop", ar: 'التنازل في فرع المشغّل' },
  { en: 'Prepaid, with no contract', ar: 'مسبق الدفع وبدون عقد' },
  { en: 'Never used', ar: 'جديد وغير مستخدم' },
  { en: 'Ideal for a business', ar: 'مناسب للشركات' },
];

const CLOSINGS: Bilingual[] = [
  { en: 'Serious offers only, please.', ar: 'السوم للجادين فقط.' },
  { en: 'The price is final.', ar: 'السعر نهائي، والله يبارك للمشتري.' },
  { en: 'Open to a fair offer.', ar: 'السعر قابل للتفاوض بالمعقول.' },
];

const wording = (
  subject: Bilingual,
  digits: string,
  terms: Bilingual[],
  { random, locale }: Author,
): Wording => {
  const hook = PATTERN_HOOKS[patternsOf(digits)[0] ?? 'none'];
  const opening = { en: `${subject.en} for sale.`, ar: `للبيع ${subject.ar}.` };
  return {
    title: headline(
      [subject[locale], hook[locale]],
      locale === 'ar' ? '، ' : ' | ',
    ),
    description: advertText(
      opening[locale],
      [hook, ...random.sample(terms, 3)].map(point => point[locale]),
      random.pick(CLOSINGS)[locale],
    ),
  };
};

export const plateWording = (
  emirate: Emirate,
  code: string,
  digits: string,
  author: Author,
): Wording => {
  const { en, ar } = EMIRATE_NAMES[emirate];
  const subject = {
    en: `${en} plate ${digits}, code ${code}`,
    ar: `لوحة ${ar} رقم ${digits} ${/\d/.test(code) ? 'الفئة' : 'كود'} ${code}`,
  };
  return wording(subject, digits, PLATE_TERMS, author);
};

/** Names only the prefix: a whole number in the text reads as contact details. */
export const mobileWording = (digits: string, author: Author): Wording => {
  const prefix = digits.slice(0, 3);
  const subject = author.random.pick([
    { en: `VIP ${prefix} mobile number`, ar: `رقم موبايل مميز ${prefix}` },
    { en: `Golden ${prefix} number`, ar: `رقم ذهبي ${prefix}` },
  ]);
  return wording(subject, digits, MOBILE_TERMS, author);
};
