import {
  getCountFromServer,
  getDocFromServer,
  getDocsFromServer,
} from 'firebase/firestore';
import {
  type CollectionName,
  type Documents,
  fromStored,
} from '../../../domain/data/documents';
import { COUNT_LIMIT, type Source } from '../../../domain/data/query';
import type { Backend } from '../backend';
import { hasCode, overNetwork } from '../failure';
import { compile, refOf, rowsOf } from './compile';

/** Always from the server: Firestore's memory would answer "nothing" while offline. */
export const sourceOf = (backend: Backend): Source => ({
  read: (query, size, after) =>
    overNetwork(async () =>
      rowsOf(
        query,
        await getDocsFromServer(compile(backend, query, size, after)),
      ),
    ),
  count: query =>
    overNetwork(
      async () =>
        (
          await getCountFromServer(compile(backend, query, COUNT_LIMIT + 1))
        ).data().count,
    ),
});

/** Null when the document is gone, or isn't this user's to see. */
export const readDoc = async <Name extends CollectionName>(
  backend: Backend,
  name: Name,
  id: string,
): Promise<Documents[Name] | null> => {
  try {
    const snapshot = await overNetwork(() =>
      getDocFromServer(refOf(backend, name, id)),
    );
    return snapshot.exists() ? fromStored(name, snapshot.data()) : null;
  } catch (error) {
    if (hasCode(error, 'not-allowed')) {
      return null;
    }
    throw error;
  }
};
