import {
  createContext,
  type RefObject,
  useCallback,
  useContext,
  useEffect,
  useRef,
} from 'react';
import { ScrollView, View } from 'react-native';
import { MARGIN } from '../constants/theme';

type Reveal = (field: View) => void;

export const RevealContext = createContext<Reveal>(() => {});

interface Revealer {
  scroller: RefObject<ScrollView | null>;
  content: RefObject<View | null>;
  reveal: Reveal;
}

/** For each attempt, scrolls to the first field that asks. */
export const useRevealer = (attempts: number): Revealer => {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const served = useRef(0);
  const reveal = useCallback<Reveal>(
    field => {
      if (content.current && served.current !== attempts) {
        served.current = attempts;
        field.measureLayout(content.current, (_, top) =>
          scroller.current?.scrollTo({ y: Math.max(0, top - MARGIN) }),
        );
      }
    },
    [attempts],
  );
  return { scroller, content, reveal };
};

/** The ref of a field that asks to be seen while it has an error. */
export const useRevealed = (hasError: boolean): RefObject<View | null> => {
  const field = useRef<View>(null);
  const reveal = useContext(RevealContext);
  useEffect(() => {
    if (hasError && field.current) {
      reveal(field.current);
    }
  }, [hasError, reveal]);
  return field;
};
