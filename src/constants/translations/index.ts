import * as ar from './ar';
import * as en from './en';

export const TRANSLATIONS = { en: { ...en }, ar: { ...ar } };
