import { startTransition, useEffect, useState } from 'react';
import { nextPaint } from '../utils/nextPaint';

/** False until the first frame is on screen, so that what can wait doesn't delay it. */
export const useAfterPaint = (): boolean => {
  const [painted, setPainted] = useState(false);
  useEffect(() => {
    void nextPaint().then(() => startTransition(() => setPainted(true)));
  }, []);
  return painted;
};
