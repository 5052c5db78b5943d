import { NavigationContainerRefContext } from '@react-navigation/native';
import { useContext } from 'react';
import { useFeedback } from '../context/FeedbackContext';
import { useWording } from '../context/LocaleContext';

export const useSwitchLanguage = (): (() => void) => {
  const { locale, switchLocale } = useWording();
  const { toastError } = useFeedback();
  const container = useContext(NavigationContainerRefContext);
  return () =>
    switchLocale(
      locale === 'ar' ? 'en' : 'ar',
      container?.getRootState() ?? null,
    ).catch(toastError);
};
