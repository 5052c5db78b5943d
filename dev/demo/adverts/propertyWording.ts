import type { Attrs } from '../../../domain/listing/fields';
import type { Bilingual } from '../../../domain/locale';
import {
  advertText,
  type Author,
  grouped,
  headline,
  listedEntry,
  type Wording,
} from './draft';
import type { StockType } from './propertyStock';

export type PropertyFacts = Attrs &
  Required<Pick<Attrs, 'purpose' | 'sizeSqft' | 'sellerType'>> & {
    propertyType: StockType;
  };

const FLAT_MERITS: Bilingual[] = [
  { en: 'High floor', ar: 'طابق مرتفع' },
  { en: 'Open view', ar: 'إطلالة مفتوحة' },
  { en: 'Large balcony', ar: 'بلكونة واسعة' },
  { en: 'Pool and gym', ar: 'مسبح وجيم' },
  { en: 'Covered parking', ar: 'موقف خاص' },
  { en: 'Vacant now', ar: 'استلام فوري' },
  { en: 'Upgraded kitchen', ar: 'مطبخ مجهز' },
  { en: 'Built-in wardrobes', ar: 'خزائن حائط' },
  { en: 'Bright corner unit', ar: 'إضاءة طبيعية' },
];

const HOUSE_MERITS: Bilingual[] = [
  { en: 'Landscaped garden', ar: 'حوش وحديقة' },
  { en: "Maid's room", ar: 'غرفة خادمة' },
  { en: 'Corner plot', ar: 'زاوية على شارعين' },
  { en: 'Separate majlis', ar: 'مجلس بمدخل مستقل' },
  { en: 'Fully upgraded', ar: 'تشطيب سوبر ديلوكس' },
  { en: 'Close to schools', ar: 'قريبة من المدارس والمسجد' },
  { en: 'Parking for two cars', ar: 'كراج لسيارتين' },
];

const BUSINESS_MERITS: Bilingual[] = [
  { en: 'On the main road', ar: 'على الشارع العام' },
  { en: 'Fitted and ready', ar: 'جاهز للاستلام' },
  { en: 'Ample parking', ar: 'مواقف متوفرة' },
  { en: 'Own pantry and washroom', ar: 'مطبخ تحضيري وحمام خاص' },
  { en: 'Civil Defence approved', ar: 'معتمد من الدفاع المدني' },
];

const LAND_MERITS: Bilingual[] = [
  { en: 'Freehold', ar: 'تملك حر' },
  { en: 'G+1 permitted', ar: 'تصريح أرضي وأول' },
  { en: 'On a paved road', ar: 'على شارع قار' },
  { en: 'Utilities connected', ar: 'الماء والكهرباء واصلة' },
];

const TYPES: Record<StockType, Bilingual & { merits: Bilingual[] }> = {
  apartment: { en: 'apartment', ar: 'شقة', merits: FLAT_MERITS },
  hotelApartment: {
    en: 'hotel apartment',
    ar: 'شقة فندقية',
    merits: FLAT_MERITS,
  },
  penthouse: { en: 'penthouse', ar: 'بنتهاوس', merits: FLAT_MERITS },
  villa: { en: 'villa', ar: 'فيلا', merits: HOUSE_MERITS },
  townhouse: { en: 'townhouse', ar: 'تاون هاوس', merits: HOUSE_MERITS },
  office: { en: 'Office', ar: 'مكتب', merits: BUSINESS_MERITS },
  shop: { en: 'Shop', ar: 'محل', merits: BUSINESS_MERITS },
  warehouse: { en: 'Warehouse', ar: 'مستودع', merits: BUSINESS_MERITS },
  land: { en: 'Residential plot', ar: 'أرض سكنية', merits: LAND_MERITS },
};

const FURNISHED: Bilingual = { en: 'Fully furnished', ar: 'فرش كامل' };
const BY_OWNER: Bilingual = { en: 'No commission', ar: 'من المالك مباشرة' };
const MONTHLY: Bilingual = {
  en: 'Monthly, bills included',
  ar: 'شهري شامل الفواتير',
};

const CLOSINGS: Record<PropertyFacts['purpose'], Bilingual[]> = {
  rent: [
    {
      en: 'The deposit is refundable, and the landlord covers maintenance.',
      ar: 'التأمين مسترد، والصيانة على المالك.',
    },
    {
      en: 'Keys in hand, so it can be viewed any day this week.',
      ar: 'المفتاح موجود والمعاينة في أي وقت. حياكم.',
    },
    {
      en: 'A long lease is preferred. Get in touch to book a viewing.',
      ar: 'الأفضلية للعقود الطويلة. تواصل معنا لتحديد موعد المعاينة.',
    },
  ],
  sale: [
    {
      en: 'The title deed is ready. Cash and mortgage buyers are welcome.',
      ar: 'الملكية جاهزة، والدفع كاش أو عن طريق البنك.',
    },
    {
      en: 'Suits an end user or an investor. Sensible offers will be considered.',
      ar: 'فرصة للسكن أو الاستثمار، والسعر قابل للتفاوض للجادين.',
    },
  ],
};

const arabicRooms = (count: number): string =>
  `${['غرفة', 'غرفتين'][count - 1] ?? `${count} غرف`} وصالة`;

const subjectOf = (
  { propertyType, bedrooms }: PropertyFacts,
  { random }: Author,
): Bilingual => {
  const { en, ar } = TYPES[propertyType];
  if (bedrooms === 0) {
    return { en: 'Studio', ar: 'استوديو' };
  }
  return bedrooms
    ? {
        en: `${bedrooms}${random.pick(['-bed', 'BR', '-bedroom'])} ${en}`,
        ar: `${ar} ${arabicRooms(bedrooms)}`,
      }
    : { en, ar };
};

export const propertyWording = (
  facts: PropertyFacts,
  author: Author,
): Wording => {
  const { random, locale } = author;
  const subject = subjectOf(facts, author);
  const area = listedEntry('area', facts.area).name;
  const size = grouped(facts.sizeSqft);
  const offer = {
    en: `${subject.en} for ${facts.purpose} in ${area.en}`,
    ar: `${subject.ar} ${facts.purpose === 'rent' ? 'للإيجار' : 'للبيع'} في ${area.ar}`,
  };
  const opening = {
    en: `${offer.en}, measuring ${size} sq ft.`,
    ar: `${offer.ar}، بمساحة ${size} قدم مربع.`,
  };
  const merits = [
    ...(facts.rentPeriod === 'monthly' ? [MONTHLY] : []),
    ...(facts.furnishing === 'furnished' ? [FURNISHED] : []),
    ...random.sample(TYPES[facts.propertyType].merits, 4),
    ...(facts.sellerType === 'owner' ? [BY_OWNER] : []),
  ].map(merit => merit[locale]);
  const hooks = random.sample(merits, random.integer(1, 2));
  return {
    title:
      locale === 'ar'
        ? headline([offer.ar, ...hooks], '، ')
        : headline(
            random.pick([
              [offer.en, ...hooks],
              [subject.en, ...hooks, area.en],
            ]),
            ' | ',
          ),
    description: advertText(
      opening[locale],
      merits,
      random.pick(CLOSINGS[facts.purpose])[locale],
    ),
  };
};
