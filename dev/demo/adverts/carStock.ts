import type { Attrs } from '../../../domain/listing/fields';
import type { Weighted } from './random';

type Segment = Required<Pick<Attrs, 'body' | 'carClass'>> &
  Pick<Attrs, 'fuel' | 'transmission'> & {
    /** The part of its value that a car keeps each year. */
    retention: number;
  };

export interface StockCar extends Segment {
  model: string;
  share: number;
  newPrice: number;
  horsepower: number;
  /** From the cheapest up. */
  trims: string[];
  firstYear: number;
}

type Row = [
  model: string,
  share: number,
  newPriceInThousands: number,
  horsepower: number,
  trims: string,
  firstYear?: number,
];

const segment = (shared: Segment, rows: Row[]): Weighted<StockCar> =>
  rows.map(([model, share, thousands, horsepower, trims, firstYear = 2014]) => [
    {
      ...shared,
      model,
      share,
      newPrice: thousands * 1000,
      horsepower,
      trims: trims.split('|'),
      firstYear,
    },
    share,
  ]);

/** Shares add up to 180, the cars in a demo of 400 adverts. */
export const CAR_STOCK: Weighted<StockCar> = [
  ...segment({ body: 'suv', carClass: 'offRoad', retention: 0.905 }, [
    ['nissan-patrol', 18, 285, 400, 'SE|Titanium|Platinum'],
    ['toyota-land-cruiser', 18, 315, 409, 'EXR|GXR|VXR'],
    ['toyota-prado', 6, 195, 271, 'TXL|GXR|VXR'],
    ['toyota-fortuner', 2, 145, 235, 'EXR|GXR'],
    ['lexus-lx', 4, 540, 409, 'Prestige|Signature'],
    ['jeep-wrangler', 5, 205, 285, 'Sport|Sahara|Rubicon'],
    ['land-rover-defender', 4, 350, 400, '110 SE|110 HSE', 2020],
    ['mitsubishi-montero-sport', 2, 115, 216, 'GLX|GLS', 2016],
    ['chevrolet-tahoe', 2, 245, 355, 'LT|Z71'],
    ['jetour-t2', 2, 135, 254, 'Luxury', 2024],
  ]),
  ...segment({ body: 'sedan', carClass: 'family', retention: 0.9 }, [
    ['toyota-camry', 14, 118, 204, 'LE|SE|Limited'],
    ['nissan-altima', 4, 102, 188, 'S|SV|SL'],
    ['honda-accord', 4, 122, 192, 'LX|EX|Sport'],
  ]),
  ...segment({ body: 'coupe', carClass: 'sports', retention: 0.92 }, [
    ['porsche-911', 4, 590, 450, 'Carrera|Carrera S'],
    ['ford-mustang', 4, 205, 450, 'GT|GT Premium'],
    ['bmw-m4', 2, 430, 503, 'Competition', 2021],
    ['ferrari-296', 2, 1350, 819, 'GTB', 2022],
    ['lamborghini-revuelto', 2, 2500, 1001, 'V12', 2024],
  ]),
  ...segment({ body: 'suv', carClass: 'luxury', retention: 0.88 }, [
    ['mercedes-benz-g-class', 5, 960, 577, 'G63 AMG', 2019],
    ['land-rover-range-rover', 4, 640, 523, 'HSE|Autobiography'],
    ['porsche-cayenne', 3, 430, 440, 'S|GTS'],
    ['bmw-x5', 3, 365, 335, 'xDrive40i|M Sport', 2019],
  ]),
  ...segment({ body: 'sedan', carClass: 'economy', retention: 0.9 }, [
    ['toyota-corolla', 6, 80, 168, 'XLI|GLI'],
    ['nissan-sunny', 4, 58, 118, 'S|SV'],
    ['hyundai-elantra', 2, 78, 154, 'Smart|Comfort'],
  ]),
  ...segment({ body: 'pickup', carClass: 'offRoad', retention: 0.9 }, [
    ['ford-f-150', 3, 255, 400, 'XLT|Lariat'],
    ['gmc-sierra', 3, 260, 420, 'AT4|Denali', 2019],
  ]),
  ...segment({ body: 'sedan', carClass: 'luxury', retention: 0.87 }, [
    ['mercedes-benz-s-class', 3, 620, 429, 'S500'],
    ['mercedes-benz-e-class', 3, 310, 255, 'E300'],
    ['bmw-5-series', 2, 295, 252, '530i|530i M Sport', 2017],
  ]),
  ...segment({ body: 'convertible', carClass: 'sports', retention: 0.9 }, [
    ['porsche-boxster', 2, 335, 350, 'S|GTS'],
    ['bmw-z4', 2, 280, 255, 'sDrive30i', 2019],
  ]),
  ...segment({ body: 'suv', carClass: 'family', retention: 0.89 }, [
    ['toyota-rav4', 3, 125, 203, 'EX|VXR'],
    ['hyundai-tucson', 3, 108, 180, 'Smart|Premium'],
    ['kia-sportage', 3, 104, 180, 'LX|GT-Line'],
    ['nissan-x-trail', 2, 115, 181, 'S|SV|SL'],
  ]),
  ...segment(
    { body: 'sedan', carClass: 'family', fuel: 'electric', retention: 0.85 },
    [
      ['tesla-model-3', 4, 190, 425, 'Long Range', 2020],
      ['byd-seal', 1, 155, 308, 'Premium', 2024],
    ],
  ),
  ...segment(
    { body: 'sedan', carClass: 'luxury', fuel: 'hybrid', retention: 0.91 },
    [['lexus-es', 3, 215, 215, '300h', 2019]],
  ),
  ...segment({ body: 'hatchback', carClass: 'sports', retention: 0.88 }, [
    ['volkswagen-golf-r', 2, 195, 315, '4Motion'],
    ['mini-cooper', 2, 155, 192, 'S'],
  ]),
  ...segment({ body: 'hatchback', carClass: 'economy', retention: 0.9 }, [
    ['suzuki-swift', 2, 56, 82, 'GL|GLX'],
  ]),
  ...segment({ body: 'wagon', carClass: 'luxury', retention: 0.87 }, [
    ['audi-a6', 2, 290, 335, 'Avant S line'],
  ]),
  ...segment(
    {
      body: 'pickup',
      carClass: 'commercial',
      fuel: 'diesel',
      transmission: 'manual',
      retention: 0.92,
    },
    [['toyota-hilux', 2, 120, 148, 'GL|GLX']],
  ),
  ...segment(
    {
      body: 'van',
      carClass: 'commercial',
      transmission: 'manual',
      retention: 0.92,
    },
    [['toyota-hiace', 2, 125, 277, 'GL', 2019]],
  ),
];
