import { parseQuery, parseQueryIn } from '../parseQuery';

const summary = ({ category, choices, ranges, digits, words }) =>
  [
    category ?? 'any',
    ...Object.entries({ ...choices, ...digits }).map(
      ([key, value]) => `${key}=${value}`,
    ),
    ...Object.entries(ranges).map(
      ([key, { min = '', max = '' }]) => `${key}=${min}..${max}`,
    ),
    ...words.map(word => `+${word}`),
  ].join(' ');

/** Each row is a search, then the texts that must mean exactly that. */
const means = rows =>
  test.each(
    rows.flatMap(([search, ...texts]) => texts.map(text => [text, search])),
  )('%s', (text, search) => {
    expect(summary(parseQuery(text))).toBe(search);
  });

describe('cars', () => {
  means([
    [
      'car make=nissan model=nissan-patrol regionalSpecs=GCC year=2020..2020',
      'باترول ٢٠٢٠ خليجي',
      'مطلوب نيسان بترول موديل 2020 مواصفات خليجية',
      'Wanted: 2020 Nissan Patrol, GCC specs',
      'patrol2020 gcc',
    ],
    [
      'car make=toyota model=toyota-land-cruiser priceAED=..150000',
      'land cruiser under 150k',
      'landcruser AED 150,000',
      'land cruiser 150 000 max',
      'لاندكروزر اقل من ١٥٠ الف',
    ],
    [
      'car emirate=dubai make=toyota model=toyota-land-cruiser',
      'dubai land cruiser',
    ],
    [
      'car make=mercedes-benz model=mercedes-benz-e-class',
      'E300',
      'مرسيدس اي كلاس',
    ],
    ['car make=lexus model=lexus-lx', 'LX570', 'ال اكس ٥٧٠', 'ليكزس 570'],
    ['car make=bmw model=bmw-3-series', '320i', 'bmw 330', '3 series'],
    ['car make=audi model=audi-a7 +50', 'Audi A7 50'],
    ['car make=mg model=mg-5', 'MG5', 'ام جي 5'],
    ['car make=mazda model=mazda-3,mazda-6', 'mazda 3 or 6'],
    [
      'car make=peugeot model=peugeot-2008 year=2020..2020',
      'peugeot 2008 2020',
    ],
    ['car make=hyundai model=hyundai-genesis', 'hyundai genesis'],
    ['car make=honda model=honda-city', 'honda city'],
    ['car make=volkswagen model=volkswagen-golf year=2018..2018', 'golf 2018'],
    [
      'car make=tesla model=tesla-model-3 +charger',
      'tesla model 3 with charger',
    ],
    [
      'car make=nissan,toyota model=nissan-patrol,toyota-prado',
      'nissan patrol or prado',
    ],
    ['car year=2018..2021', '2018-2021', 'من 2018 الى 2021', '2021 to 2018'],
    ['car year=2020..', '2020 or newer', '2020+', 'after 2019', '٢٠٢٠ وما فوق'],
    [
      'car mileage=..80000 year=2014..2014',
      '2014 - 80,000km',
      '2014 ممشى ٨٠ ألف',
    ],
    ['car priceAED=..50000 year=2020..2020', '2020 AED 50000'],
    [
      'car body=suv colour=white fuel=diesel',
      'white diesel SUVs',
      'دفع رباعي ديزل بيضاء',
    ],
    ['car colour=white +interior +red', 'white car red interior'],
    ['car make=kia', 'kia for sale', 'سيارة كيا للبيع'],
    ['car emirate=abu-dhabi make=kia', 'kia in al ain'],
  ]);
});

describe('property', () => {
  means([
    [
      'property area=dubai-dubai-marina city=dubai propertyType=apartment purpose=rent bedrooms=2..2',
      'شقة غرفتين للايجار في مارينا',
      '2br flat to rent, Dubai Marina',
      'two-bedroom apartments for rent in marina dubai',
    ],
    [
      'property city=abu-dhabi,al-ain propertyType=villa',
      'villa abu dhabi or al ain',
      'فيلا في العين او ابوظبي',
    ],
    ['property city=al-ain propertyType=villa', 'villa al ain, abu dhabi'],
    ['property city=ajman,al-ain propertyType=villa', 'villa ajman, al ain'],
    [
      'property area=dubai-jumeirah-lake-towers city=dubai bedrooms=0..0',
      'studio JLT',
      'استديو في جي ال تي',
      'studio jumeirah lakes towers',
    ],
    [
      'property area=dubai-jumeirah-village-circle city=dubai bedrooms=2..2',
      'Looking for a 2 bed in JVC',
      '2 bhk jvc',
    ],
    [
      'property emirate=abu-dhabi propertyType=apartment purpose=rent',
      'شقه للايجار في ابو ظبى',
      'شقق للإيجار بأبوظبي',
    ],
    [
      'property area=dubai-al-nahda,sharjah-al-nahda city=dubai,sharjah',
      'al nahda',
      'النهده',
    ],
    [
      'property area=sharjah-al-nahda city=sharjah bedrooms=1..1',
      'غرفة وصالة النهدة بالشارقة',
    ],
    [
      'property area=dubai-damac-hills city=dubai bedrooms=2..2',
      'damac hills 2 bedroom',
    ],
    ['property area=dubai-al-barsha city=dubai', 'Al Barsha 1', 'albarsha'],
    [
      'property city=al-ain propertyType=villa purpose=sale',
      'فلل للبيع في العين',
    ],
    ['property bedrooms=3..3', '٣ غرف وصالة', 'من ثلاث غرف نوم'],
    ['property bedrooms=3..4', 'a 3 or 4 bed', '3-4 bedrooms'],
    ['property bathrooms=2..2 bedrooms=3..', '3+ beds 2 baths'],
    [
      'property purpose=rent priceAED=..60000',
      '5000 monthly',
      'under 5k/month',
      '60k per year',
      '٥٠٠٠ درهم شهرياً',
    ],
    [
      'property purpose=rent rentPeriod=monthly bedrooms=0..0',
      'monthly studio',
    ],
    ['property purpose=rent cheques=4..4', '4 cheques', '٤ شيكات'],
    ['property sizeSqft=1292..', '1,292 sq ft', '120m2', 'مساحة ١٢٠ متر'],
    ['property furnishing=unfurnished', 'not furnished', 'غير مفروشة'],
    ['property propertyType=villa +office', 'villa with office'],
    ['property bedrooms=0..0 +building +new', 'studio in a new building'],
    ['property propertyType=villa +toyota', 'toyota villa'],
    ['property propertyType=apartment +sunny', 'sunny apartment'],
  ]);
});

describe('numbers', () => {
  means([
    [
      'number kind=plate plateEmirate=dubai contains=786',
      'dubai plate 786',
      'لوحة دبي ٧٨٦',
      'dubai 786',
    ],
    [
      'number kind=plate plateCode=A plateEmirate=dubai contains=786',
      'dubai A 786',
    ],
    ['number kind=plate contains=786', 'looking for a 786 plate'],
    [
      'number kind=plate plateCode=50 plateEmirate=abu-dhabi contains=12345',
      'abu dhabi 50 12345',
    ],
    ['number kind=plate plateCode=A', 'code A', 'كود a'],
    ['number mask=7X7X7', '7X7X7', '7*7*7', '٧x٧x٧'],
    [
      'number kind=plate digitCount=3..3',
      '3 digits',
      'ثلاثي',
      'رقم من 3 خانات',
    ],
    [
      'number endsWith=99 startsWith=12',
      'starts with 12 ends with 99',
      'يبدأ بـ12 وينتهي ب 99',
    ],
    [
      'number kind=plate contains=786 priceAED=..50000',
      'plate 786 under 50k',
      'plate 786 50000',
    ],
    ['number numberType=run', 'sequential numbers', 'أرقام متسلسلة'],
    [
      'number kind=phone contains=0501234567',
      '+971 50 123 4567',
      '٠٥٠-١٢٣-٤٥٦٧',
    ],
    ['number kind=phone endsWith=777 startsWith=050', '050 ending 777'],
    ['number kind=phone mask=050XXX7777', '050 xxx 7777'],
    ['number emirate=dubai kind=phone', 'mobile number in dubai'],
  ]);
});

describe('text that chooses no category', () => {
  means([
    ['any', '', '  ', '🚗🔥', 'looking for', '-+<'],
    [
      'any priceAED=50000..80000',
      'between 50k and 80k',
      '50-80k',
      'بين ٥٠ و ٨٠ الف',
      'over 80k under 50k',
    ],
    ['any priceAED=..1500000', 'under 1.5m', 'بسعر مليون ونص'],
    ['any sellerType=owner', 'من المالك', 'direct from owner'],
    ['any emirate=ras-al-khaimah', 'RAK', 'راس الخيمه'],
    ['any +seaview', 'sea view'],
    ['any +marina +view', 'marina views'],
    ['any +fulloption', 'full option'],
    ['any +camera', 'كاميرا'],
    ['any +kitchen +white', 'white kitchen'],
    ...[
      'city',
      'golf',
      'spark',
      'new',
      'v8',
      '4x4',
      'charged',
      'center',
      'glass',
    ].map(word => [`any +${word}`, word]),
  ]);

  test('text past the limit is ignored', () => {
    expect(summary(parseQuery(`${'for '.repeat(50)}toyota`))).toBe('any');
  });
});

test.each([
  ['golf', 'car', 'car make=volkswagen model=volkswagen-golf'],
  ['golf', 'property', 'property +golf'],
  ['911', 'car', 'car make=porsche model=porsche-911'],
  ['2020', 'number', 'number contains=2020'],
  ['50000', 'car', 'car priceAED=..50000'],
  ['al ain', 'car', 'car emirate=abu-dhabi'],
  ['للبيع', 'property', 'property purpose=sale'],
  ['kia', 'property', 'car make=kia'],
] as const)('"%s" while browsing %s', (text, category, search) => {
  expect(summary(parseQueryIn(text, category))).toBe(search);
});
