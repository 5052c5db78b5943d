import type { TRANSLATIONS } from '../constants/translations';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof TRANSLATIONS.en };
  }
}
