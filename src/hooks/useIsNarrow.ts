import { useWindowDimensions } from 'react-native';

/** A small phone, or text so large that the phone might as well be small. */
export const useIsNarrow = (): boolean => {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < 360;
};
