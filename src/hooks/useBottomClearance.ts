import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DOCK, MARGIN } from '../constants/theme';

/** The room that scrolling content leaves for the home bar, and for the dock on a tab. */
export const useBottomClearance = (): number => {
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  return useSafeAreaInsets().bottom + (isTab ? DOCK.clearance : MARGIN);
};
