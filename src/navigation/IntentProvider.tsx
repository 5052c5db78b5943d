import {
  type FC,
  type PropsWithChildren,
  useCallback,
  useLayoutEffect,
  useRef,
} from 'react';
import { IntentContext, type Perform } from '../context/IntentContext';
import { usePerformer } from '../hooks/account/usePerformer';

/** One unchanging function for every heart and button, so that none redraws on its account. */
export const IntentProvider: FC<PropsWithChildren> = ({ children }) => {
  const perform = usePerformer();
  const latest = useRef(perform);
  useLayoutEffect(() => {
    latest.current = perform;
  });
  return (
    <IntentContext
      value={useCallback<Perform>(intent => latest.current(intent), [])}
    >
      {children}
    </IntentContext>
  );
};
