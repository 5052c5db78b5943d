import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useFeedback } from '../context/FeedbackContext';

/** Asks before typed text is lost. Call the result once it is safely sent. */
export const useLeaveGuard = (hasUnsent: boolean): (() => void) => {
  const navigation = useNavigation();
  const { confirm } = useFeedback();
  const { t } = useTranslation();
  const released = useRef(false);

  usePreventRemove(hasUnsent, async ({ data }) => {
    const question = {
      title: t('common.discardTitle'),
      body: t('common.discardBody'),
      confirmLabel: t('common.discard'),
      destructive: true,
    };
    if (released.current || (await confirm(question))) {
      navigation.dispatch(data.action);
    }
  });
  return () => {
    released.current = true;
  };
};
