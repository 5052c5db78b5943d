import {
  createContext,
  type FC,
  type PropsWithChildren,
  useContext,
  useRef,
  useState,
} from 'react';
import { useWindowDimensions, View } from 'react-native';

/** Whether the page around has been scrolled at all. */
export const ScrolledContext = createContext(true);

export interface BelowFoldProps extends PropsWithChildren {
  /** The room to keep until they are drawn. */
  height: number;
}

/** Children that start out of sight are drawn, and their pictures fetched, at the first scroll. */
export const BelowFold: FC<BelowFoldProps> = ({ height, children }) => {
  const place = useRef<View>(null);
  const fold = useWindowDimensions().height;
  const [inSight, setInSight] = useState(false);
  return useContext(ScrolledContext) || inSight ? (
    children
  ) : (
    <View
      ref={place}
      style={{ height }}
      onLayout={() =>
        place.current?.measureInWindow((_, top) => setInSight(top < fold))
      }
    />
  );
};
