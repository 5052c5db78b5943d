import type { FC } from 'react';
import { type Bilingual, LOCALES } from '../../../domain/locale';
import { useWording } from '../../context/LocaleContext';
import { useSwitchLanguage } from '../../hooks/useSwitchLanguage';
import { FieldFrame } from '../common/FieldFrame';
import { Segments } from '../common/Segments';

const LANGUAGE_NAMES: Bilingual = { en: 'English', ar: 'العربية' };

export const LanguageField: FC = () => {
  const { t, locale } = useWording();
  const switchLanguage = useSwitchLanguage();
  return (
    <FieldFrame label={t('account.language')}>
      <Segments
        values={LOCALES}
        value={locale}
        labelOf={option => LANGUAGE_NAMES[option]}
        onChange={option => option !== locale && switchLanguage()}
      />
    </FieldFrame>
  );
};
