import { type Emirate, EMIRATE_NAMES } from './emirates';
import type { Row } from './row';

const EMIRATE_ALIASES: Record<Emirate, string> = {
  'abu-dhabi': 'AUH|بوظبي',
  dubai: 'DXB',
  sharjah: 'SHJ|الشارجة',
  ajman: 'AJM',
  'umm-al-quwain': 'UAQ|Umm Al Qaiwain',
  'ras-al-khaimah': 'RAK',
  fujairah: 'FUJ',
};

/** An emirate's main city has the same row, and so the same id. */
export const emirateRow = (id: Emirate): Row =>
  [EMIRATE_NAMES[id].en, EMIRATE_NAMES[id].ar, EMIRATE_ALIASES[id]].join('|');

export const OTHER_CITIES: Partial<Record<Emirate, readonly Row[]>> = {
  'abu-dhabi': [
    'Al Ain|العين',
    'Al Dhafra|الظفرة|Western Region|المنطقة الغربية|Liwa|ليوا',
    'Al Ruwais|الرويس|Al Dhannah',
  ],
  dubai: ['Hatta|حتا'],
  sharjah: [
    'Khor Fakkan|خورفكان',
    'Kalba|كلباء|كلبا',
    'Al Dhaid|الذيد',
    'Dibba Al Hisn|دبا الحصن',
    'Al Madam?|المدام',
  ],
  ajman: ['Masfout|مصفوت', 'Manama|المنامة'],
  'umm-al-quwain': ['Falaj Al Mualla|فلج المعلا'],
  fujairah: ['Dibba|دبا'],
};
