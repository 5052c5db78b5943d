import type { Category } from '../../listing/category';
import type { Bilingual } from '../../locale';

/** Offered before anything is typed, to show what the search understands. */
export const EXAMPLES: Record<Category, readonly Bilingual[]> = {
  property: [
    {
      en: '2 bedroom apartment for rent in Dubai Marina',
      ar: 'شقة غرفتين للإيجار في دبي مارينا',
    },
    { en: 'Villa for sale in Ajman', ar: 'فيلا للبيع في عجمان' },
    {
      en: 'Furnished studio under 5000 monthly',
      ar: 'استوديو مفروش أقل من 5000 شهرياً',
    },
    { en: 'Townhouse on Yas Island', ar: 'تاون هاوس في جزيرة ياس' },
  ],
  car: [
    { en: 'Nissan Patrol 2020 GCC', ar: 'نيسان باترول 2020 خليجي' },
    { en: 'Land Cruiser under 150k', ar: 'لاند كروزر أقل من 150 ألف' },
    { en: 'Electric cars with warranty', ar: 'سيارات كهربائية مع ضمان' },
    { en: 'Lexus by owner', ar: 'لكزس من المالك' },
  ],
  number: [
    { en: 'Dubai plate 786', ar: 'لوحة دبي 786' },
    { en: '3 digit Abu Dhabi plate', ar: 'لوحة أبوظبي ثلاثية' },
    { en: 'Mobile number ending in 777', ar: 'رقم هاتف ينتهي بـ 777' },
    { en: 'Plate 7X7X7', ar: 'لوحة 7X7X7' },
  ],
};
