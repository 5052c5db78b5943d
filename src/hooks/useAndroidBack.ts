import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Takes over Android's back button for as long as there is a handler. */
export const useAndroidBack = (handler: (() => void) | null): void => {
  const active = handler !== null && Platform.OS === 'android';
  const handle = useEffectEvent(() => {
    handler?.();
    return true;
  });
  useEffect(() => {
    const subscription = active
      ? BackHandler.addEventListener('hardwareBackPress', () => handle())
      : null;
    return () => subscription?.remove();
  }, [active]);
};
