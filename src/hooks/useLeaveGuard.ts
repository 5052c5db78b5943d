import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useFeedback } from '../context/FeedbackContext';
import { useWording } from '../context/LocaleContext';

/** Asks before typed text is lost. Call the result once it is safely sent. */
export const useLeaveGuard = (hasUnsent: boolean): (() => void) => {
  const navigation = useNavigation();
  const { confirm } = useFeedback();
  const { t } = useWording();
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
