import { useIsFocused } from '@react-navigation/native';
import { useReducedMotion } from 'react-native-reanimated';

/** Whether something may move by itself: its screen is in front, and motion isn't reduced. */
export const useMayMove = (): boolean => {
  const reduced = useReducedMotion();
  return useIsFocused() && !reduced;
};
