import { useState } from 'react';
import type { LayoutChangeEvent, LayoutRectangle } from 'react-native';

type Size = Pick<LayoutRectangle, 'width' | 'height'>;

export const useLayoutSize = (): [
  Size | null,
  (event: LayoutChangeEvent) => void,
] => {
  const [size, setSize] = useState<Size | null>(null);
  return [
    size,
    ({ nativeEvent: { layout } }) =>
      layout.width > 0 &&
      setSize({ width: layout.width, height: layout.height }),
  ];
};
