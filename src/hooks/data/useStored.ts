import { useSyncExternalStore } from 'react';
import type { Store } from '../../services/storage/store';

/** Undefined until it has been read from the phone. */
export const useStored = <Value>(store: Store<Value>): Value | undefined =>
  useSyncExternalStore(store.subscribe, store.peek);
