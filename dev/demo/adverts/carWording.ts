import type { Attrs } from '../../../domain/listing/fields';
import type { Locale } from '../../../domain/locale';
import {
  advertText,
  type Author,
  grouped,
  headline,
  listedEntry,
  type Wording,
} from './draft';

const ENGLISH = {
  specs: {
    GCC: 'GCC specs',
    American: 'US specs',
    European: 'European specs',
    Japanese: 'Japan import',
    Canadian: 'Canadian specs',
  },
  hooks: {
    new: ['Brand new', 'Zero km', 'Ready for delivery'],
    used: [
      'Accident free',
      'Original paint',
      'Single owner',
      'Excellent condition',
      'Very clean',
      'New tyres',
      'Well maintained',
      'Like new',
    ],
  },
  serviceHistory: 'Full service history',
  warranty: 'Under warranty',
  basics: [
    'Rear camera and parking sensors',
    'Cruise control',
    'Ceramic window tint',
    'Two keys',
    'Touch screen with Bluetooth',
    'Ice-cold AC',
  ],
  luxuries: [
    'Cooled leather seats',
    '360° camera',
    'Adaptive cruise control',
    'Premium sound system',
    'Keyless entry and start',
    'Paint protection film',
  ],
  opening: {
    new: (car: string): string =>
      `Brand new ${car}, in stock and ready to register.`,
    used: (car: string, km: string): string =>
      `${car} with ${km} km. Clean inside and out, and needs nothing.`,
  },
  closings: {
    owner: [
      'Selling because I am leaving the country. Serious buyers only, please.',
      'Happy to have it inspected at any garage. The price is slightly negotiable.',
      'Always parked in the shade. Viewing in the evenings and at weekends.',
    ],
    dealer: [
      'Bank finance with zero down payment is available. Trade-ins are welcome.',
      'We arrange insurance and registration on the same day. Visit the showroom for a test drive.',
      'Delivery to all emirates. The showroom is open daily until 10 pm.',
    ],
  },
};

const PHRASES: Record<Locale, typeof ENGLISH> = {
  en: ENGLISH,
  ar: {
    specs: {
      GCC: 'خليجي',
      American: 'وارد أمريكا',
      European: 'وارد أوروبا',
      Japanese: 'وارد اليابان',
      Canadian: 'وارد كندا',
    },
    hooks: {
      new: ['أصفار', 'زيرو كيلو', 'تسليم فوري'],
      used: [
        'بدون حوادث',
        'صبغ وكالة',
        'المالك الأول',
        'بحالة الوكالة',
        'نظيفة جداً',
        'تواير جديدة',
        'شرط الفحص',
        'استخدام شخصي',
      ],
    },
    serviceHistory: 'سيرفس وكالة',
    warranty: 'تحت الضمان',
    basics: [
      'كاميرا خلفية وحساسات',
      'مثبت سرعة',
      'مخفي وعازل حراري',
      'مفتاحين',
      'شاشة وبلوتوث',
      'مكيف ثلج',
    ],
    luxuries: [
      'كراسي جلد مع تبريد',
      'كاميرات 360 درجة',
      'رادار وتحديد مسار',
      'نظام صوتي فاخر',
      'بصمة وتشغيل عن بعد',
      'حماية كاملة على الصبغ',
    ],
    opening: {
      new: car => `للبيع ${car}، السيارة جديدة وجاهزة للتسجيل.`,
      used: (car, km) =>
        `للبيع ${car}، الممشى ${km} كم. السيارة نظيفة من الداخل والخارج وما تحتاج أي مصاريف.`,
    },
    closings: {
      owner: [
        'البيع بداعي السفر، والتواصل للجادين فقط.',
        'الفحص في أي مكان يختاره المشتري، والسعر قابل للتفاوض بالمعقول.',
        'الموتر وايد نظيف وموقفه مظلل. المعاينة بعد العصر.',
      ],
      dealer: [
        'يتوفر تمويل بنكي بدون دفعة أولى، ونقبل البدل.',
        'نخلّص لك التأمين والتسجيل في نفس اليوم. حياكم في المعرض.',
        'التوصيل لجميع الإمارات، والمعرض مفتوح يومياً حتى العاشرة مساءً.',
      ],
    },
  },
};

export type CarFacts = Attrs &
  Required<Pick<Attrs, 'year' | 'mileage' | 'condition' | 'sellerType'>> & {
    regionalSpecs: keyof typeof ENGLISH.specs;
  };

const ARABIC_TRIMS: Record<string, string> = {
  Platinum: 'بلاتينيوم',
  Titanium: 'تيتانيوم',
  Limited: 'ليمتد',
  Sport: 'سبورت',
  Sahara: 'صحارى',
  Rubicon: 'روبيكون',
  Denali: 'دينالي',
  Carrera: 'كاريرا',
};

const carName = (
  { make, model, year }: CarFacts,
  trim: string,
  locale: Locale,
): string =>
  [
    // Sellers write "Range Rover HSE" and "Mercedes-Benz S500".
    model?.includes('range-rover')
      ? ''
      : listedEntry('make', make).name[locale],
    model?.endsWith('-class') ? '' : listedEntry('model', model).name[locale],
    // In Arabic, a year straight after a Latin trim would be drawn before it.
    locale === 'ar' ? `${ARABIC_TRIMS[trim] ?? trim} موديل` : trim,
    year,
  ]
    .filter(Boolean)
    .join(' ');

export const carWording = (
  car: CarFacts,
  trim: string,
  { random, locale }: Author,
): Wording => {
  const phrases = PHRASES[locale];
  const name = carName(car, trim, locale);
  const specs = phrases.specs[car.regionalSpecs];
  const merits = [
    ...random.sample(
      phrases.hooks[car.condition],
      car.condition === 'new' ? 1 : 2,
    ),
    ...(car.serviceHistory ? [phrases.serviceHistory] : []),
    ...(car.warranty ? [phrases.warranty] : []),
  ];
  const plain = car.carClass === 'economy' || car.carClass === 'commercial';
  const equipment = [
    ...random.sample(phrases.luxuries, plain ? 0 : 2),
    ...random.sample(phrases.basics, 2),
  ];
  return {
    title: headline(
      [name, random.chance(0.6) ? specs : '', random.pick(merits)],
      locale === 'ar' ? '، ' : random.pick([' | ', ' - ']),
    ),
    description: advertText(
      phrases.opening[car.condition](name, grouped(car.mileage)),
      [specs, ...merits, ...equipment],
      random.pick(phrases.closings[car.sellerType]),
    ),
  };
};
