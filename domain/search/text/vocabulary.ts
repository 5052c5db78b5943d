import type { Category } from '../../listing/category';
import type { Attrs, FieldKey } from '../../listing/fields';

// What people call the fields' values. Spellings are separated by `|`, and `?`
// marks one that is too common to choose a category. Articles, prefixes and
// regular plurals need no listing. Each language's first one is suggested.

type OptionOf<Value> = Value extends boolean
  ? 'true'
  : Extract<Value extends (infer Tag)[] ? Tag : Value, string>;

export const CHOICE_WORDS: {
  [Key in keyof Attrs]: Partial<Record<OptionOf<Attrs[Key]>, string>>;
} = {
  propertyType: {
    apartment: 'apartment|flat|apt|appartment|apartement|aprtment|شقة',
    villa: 'villa|vila|house|فيلا|فلة|فيلة|فيلات|بيت|منزل',
    townhouse: 'townhouse|تاون هاوس',
    penthouse: 'penthouse|بنتهاوس',
    hotelApartment: 'hotel apartment|serviced apartment|شقة فندقية',
    compound: 'villa compound|مجمع فلل',
    floor: 'full floor|whole floor|طابق كامل',
    office: 'office|office space|مكتب',
    shop: 'shop|retail space|محل|محل تجاري|دكان',
    building: 'whole building|full building|building|بناية|عمارة|مبنى',
    warehouse: 'warehouse|مستودع|شبرة',
    land: 'plot|land|أرض|قطعة أرض',
  },
  purpose: {
    rent: 'for rent|rent|rental|to let|lease|للإيجار|للأجار|استئجار|تأجير',
    sale: 'for sale?|sale?|buy?|للبيع?|شراء?|تمليك',
  },
  furnishing: {
    furnished: 'furnished|fully furnished|مفروش|مفروش بالكامل|مؤثث',
    unfurnished:
      'unfurnished|not furnished|non furnished|غير مفروش|غير مؤثث|بدون فرش|بدون أثاث',
    partly:
      'semi furnished|partly furnished|partially furnished|مفروش جزئيا|نصف مفروش|شبه مفروش',
  },
  rentPeriod: {
    yearly:
      'yearly|annual|annually|per year|a year|per annum|سنوي|سنويا|في السنة',
    monthly: 'monthly|per month|a month|شهري|شهريا|في الشهر',
    weekly: 'weekly|per week|a week|أسبوعي|أسبوعيا|في الأسبوع',
    daily: 'daily|per day|a day|per night|يومي|يوميا|في اليوم',
  },
  regionalSpecs: {
    GCC: 'GCC|gulf spec|khaleeji|خليجي',
    American:
      'American specs|american|north american|us spec|usa|أمريكي|أميركي|وارد أمريكا',
    European: 'European specs|european|euro spec|أوروبي|أوربي|وارد أوروبا',
    Japanese: 'Japanese specs|japanese|japan|ياباني|وارد اليابان',
    Chinese: 'Chinese specs|china spec|مواصفات صينية|وارد الصين',
    Korean: 'Korean specs|korean|كوري|وارد كوريا',
    Canadian: 'Canadian specs|canadian|كندي|وارد كندا',
  },
  body: {
    suv: 'SUV|crossover|دفع رباعي|اس يو في|فورويل',
    sedan: 'sedan|saloon|سيدان|صالون?',
    coupe: 'coupe|كوبيه',
    hatchback: 'hatchback|هاتشباك',
    pickup: 'pickup|pickup truck|بيك أب|بكب|وانيت',
    convertible: 'convertible|cabriolet|cabrio|مكشوفة|كشف?',
    van: 'van|minivan|فان|ميني فان',
    wagon: 'station wagon|wagon|ستيشن واجن',
  },
  transmission: {
    auto: 'automatic|auto?|أوتوماتيك|أتوماتيك|أوتوماتيكي|تماتيك',
    manual: 'manual|قير عادي|جير عادي|يدوي|مانيوال|عادي?',
  },
  fuel: {
    petrol: 'petrol|gasoline|بنزين|بترول',
    diesel: 'diesel|ديزل',
    hybrid: 'hybrid|phev|هايبرد|هايبريد|هجين',
    electric: 'electric|ev|كهربائي|كهرباء?',
  },
  carClass: {
    economy: 'economy?|economical?|اقتصادي?',
    family: 'family car|سيارة عائلية',
    luxury: 'luxury car|سيارة فاخرة|سيارة فخمة',
    sports: 'sports car|supercar|سيارة رياضية',
    offRoad: 'off-road|أوف رود',
    commercial: 'commercial vehicle|مركبة تجارية|سيارة تجارية',
    classic: 'classic car|vintage car|سيارة كلاسيكية|سيارة كلاسيك',
  },
  colour: {
    white: 'white|أبيض|بيضاء|بيضا',
    black: 'black|أسود|سوداء|سودا',
    silver: 'silver|فضي|سلفر',
    grey: 'grey|gray|رمادي|رصاصي',
    blue: 'blue|أزرق|زرقاء|كحلي',
    red: 'red|أحمر|حمراء',
    burgundy: 'burgundy|maroon|عنابي|خمري',
    brown: 'brown|بني',
    beige: 'beige|بيج',
    gold: 'gold|golden?|ذهبي',
    green: 'green|أخضر|خضراء',
    orange: 'orange|برتقالي',
    yellow: 'yellow|أصفر|صفراء',
    purple: 'purple|بنفسجي',
  },
  condition: {
    used: 'used|second hand|pre owned|مستعمل',
    new: 'brand new?|new?|zero km|جديد?|زيرو',
  },
  serviceHistory: {
    true: 'service history|full service history|fsh|سجل صيانة|صيانة وكالة',
  },
  warranty: { true: 'warranty|ضمان' },
  kind: {
    plate:
      'plate|number plate|plate number|car plate|car number|license plate|licence plate|لوحة|لوحة سيارة|رقم سيارة|رقم لوحة',
    phone:
      'mobile number|phone number|mobile|phone|sim|sim card|etisalat|du|رقم هاتف|هاتف|هواتف|موبايل|جوال|تلفون|تليفون|اتصالات|رقم دو',
  },
  numberType: {
    allAlike:
      'all alike|all same|same digits|identical|identical digits|متطابق|متشابه',
    run: 'sequential|sequence|consecutive|run?|متسلسل|تسلسلي|متتالي',
    palindrome: 'palindrome|mirror?|mirrored?|متناظر|متماثل|مرآة?',
    round: 'round number|round?|أصفار|مدور?|مقفل?',
    alternating: 'alternating|متناوب|متبادل?',
    repeating: 'repeating|repeated|مكرر|متكرر',
  },
  vehicleType: {
    motorcycle: 'motorcycle?|motorbike?|bike?|دراجة?|دراجة نارية?',
  },
  plateType: {
    private: 'private?|خصوصي?',
    classic: 'classic?|كلاسيكي?|كلاسيك?',
    commercial: 'commercial?|تجاري?',
  },
  sellerType: {
    owner:
      'by owner|from owner|from the owner|direct owner|owner direct|landlord|private seller|no agent|no broker|من المالك|بدون وسيط',
    dealer:
      'from dealer|from a dealer|by dealer|by agent|from agent|من معرض|من وسيط|من تاجر',
  },
};

/** Words that hold both a count and what is counted. */
export const COUNT_WORDS: Partial<Record<FieldKey, Record<number, string>>> = {
  bedrooms: {
    0: 'studio|استوديو|ستوديو|استديو|ستديو|استوديوهات',
    1: 'غرفة وصالة|غرفة واحدة|غرفة نوم واحدة|غرفة نوم وصالة|غرفة و صالة',
    2: 'غرفتين|غرفتان|غرفتين نوم|غرفتي نوم',
  },
  bathrooms: { 1: 'حمام واحد', 2: 'حمامين|حمامان' },
  cheques: { 1: 'شيك واحد|دفعة واحدة', 2: 'شيكين|دفعتين' },
  digitCount: {
    1: 'single digit|أحادي|رقم فردي|خانة واحدة',
    2: 'double digit|ثنائي|رقمين|خانتين',
    3: 'triple digit|ثلاثي',
    4: 'رباعي',
    5: 'خماسي',
  },
};

export const CATEGORY_WORDS: Record<Category, string> = {
  property: 'property|real estate|home|عقار|سكن',
  car: 'car|vehicle|سيارة|مركبة|موتر',
  number:
    'number|vip number|special number|fancy number|golden number|رقم|رقم ذهبي',
};
