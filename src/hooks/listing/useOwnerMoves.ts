import { draftLike, draftToEdit } from '../../../domain/listing/draft';
import type { Listing } from '../../../domain/listing/listing';
import { useEnvironment } from '../../context/EnvironmentContext';
import { useFeedback } from '../../context/FeedbackContext';
import { useWording } from '../../context/LocaleContext';
import { readDoc } from '../../services/firestore/read';
import { newId } from '../../utils/newId';
import { useAction, useCall } from '../data/useAction';
import { useDrafts } from '../post/useDrafts';
import { useGo } from '../useGo';

export interface OwnerMoves {
  busy: boolean;
  edit(): void;
  postSimilar(): void;
  markSold(): void;
  renew(): void;
  remove(): void;
}

export const useOwnerMoves = (listing: Listing): OwnerMoves => {
  const { backend } = useEnvironment();
  const { confirm, toast } = useFeedback();
  const { t } = useWording();
  const { drafts, keep } = useDrafts();
  const go = useGo();
  const { id } = listing;
  const change = useCall('changeListing', {
    onDone: (_, { move }) => toast(t(`mine.done.${move}`)),
  });

  // An unfinished edit is taken up again, and a waiting revision is edited rather than lost.
  const edit = useAction(async () => {
    if (!drafts?.some(draft => draft.id === id && draft.touched)) {
      const revision =
        listing.revision && (await readDoc(backend, 'listingRevisions', id));
      await keep(draftToEdit(id, revision ?? listing));
    }
    go.to('Post', { draftId: id });
  });

  const afterAsking = async (move: 'markSold' | 'delete'): Promise<void> => {
    const question = {
      title: t(`mine.ask.${move}`),
      body: t(`mine.warn.${move}`),
      confirmLabel: t(`mine.${move}`),
      destructive: move === 'delete',
    };
    if (await confirm(question)) {
      change.run({ id, move });
    }
  };

  return {
    busy: change.busy || edit.busy,
    edit: () => edit.run(),
    postSimilar: async () => {
      const draft = draftLike(newId(), listing);
      await keep(draft);
      go.to('Post', { draftId: draft.id });
    },
    markSold: () => afterAsking('markSold'),
    renew: () => change.run({ id, move: 'renew' }),
    remove: () => afterAsking('delete'),
  };
};
