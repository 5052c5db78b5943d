import { useCallback } from 'react';
import { Refusal } from '../../../domain/calls/errors';
import type { Draft } from '../../../domain/listing/draft';
import { useEnvironment } from '../../context/EnvironmentContext';
import { useFeedback } from '../../context/FeedbackContext';
import { useUserId } from '../../context/SessionContext';
import { draftsStore } from '../../services/storage/stores';
import { useStored } from '../data/useStored';

interface Drafts {
  /** The last one touched comes first. Undefined until they have been read. */
  drafts: Draft[] | undefined;
  keep(draft: Draft): Promise<void>;
  discard(draft: Draft): Promise<void>;
}

export const useDrafts = (): Drafts => {
  const { device } = useEnvironment();
  const { toastError } = useFeedback();
  const store = draftsStore(useUserId());

  const change = useCallback(
    (id: string, replacement: Draft[]) =>
      store
        .update(all => [
          ...replacement,
          ...all.filter(draft => draft.id !== id && draft.touched),
        ])
        .catch(error => {
          device.reportCrash(error, 'storage');
          toastError(new Refusal('storage-failed'));
        }),
    [device, store, toastError],
  );

  return {
    drafts: useStored(store),
    keep: useCallback(draft => change(draft.id, [draft]), [change]),
    discard: async draft => {
      await change(draft.id, []);
      await Promise.allSettled(
        draft.media.map(({ id }) => device.files.discard(id)),
      );
    },
  };
};
