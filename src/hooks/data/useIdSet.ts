import {
  queryOptions,
  skipToken,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import type { Source } from '../../../domain/data/query';
import { HOUR } from '../../../domain/time';
import { useEnvironment } from '../../context/EnvironmentContext';
import { useFeedback } from '../../context/FeedbackContext';
import { useUserId } from '../../context/SessionContext';
import type { Backend } from '../../services/backend';
import { nextPaint } from '../../utils/nextPaint';
import { type Loadable, outdate, type Topic } from './loadable';

/** A user's set of ids, which the phone holds whole so that any row can look itself up. */
export interface IdSet {
  topic: Topic;
  read(source: Source, userId: string, held: string[]): Promise<string[]>;
  write(
    backend: Backend,
    userId: string,
    id: string,
    included: boolean,
  ): Promise<void>;
}

const NONE: string[] = [];

const useOptions = ({ topic, read }: IdSet) => {
  const { source } = useEnvironment();
  const userId = useUserId();
  return queryOptions({
    queryKey: [topic, userId],
    queryFn: userId
      ? ({ client, queryKey }) =>
          read(source, userId, client.getQueryData(queryKey) ?? NONE)
      : skipToken,
    initialData: userId ? undefined : NONE,
    staleTime: HOUR,
  });
};

export const useIds = (set: IdSet): Loadable<string[]> =>
  useQuery(useOptions(set));

/** Renders again only when this one id joins or leaves. */
export const useHasId = (set: IdSet, id: string): boolean =>
  useQuery({ ...useOptions(set), select: ids => ids.includes(id) }).data ??
  false;

/** Shows the change at once, and takes it back if the server refuses. */
export const useSetId = (
  set: IdSet,
): ((id: string, included: boolean) => Promise<void>) => {
  const { backend } = useEnvironment();
  const { toastError } = useFeedback();
  const queryClient = useQueryClient();
  const userId = useUserId() ?? '';
  const options = useOptions(set);

  return async (id, included) => {
    const show = (present: boolean): void => {
      queryClient.setQueryData(
        options.queryKey,
        ids =>
          ids && [
            ...(present ? [id] : []),
            ...ids.filter(other => other !== id),
          ],
      );
    };
    try {
      await queryClient.ensureQueryData({ ...options, networkMode: 'always' });
      // An answer that was already on its way would undo the change.
      const interrupted = queryClient.isFetching(options) > 0;
      await queryClient.cancelQueries(options);
      show(included);
      await nextPaint();
      await set.write(backend, userId, id, included);
      outdate(queryClient, interrupted ? [set.topic] : []);
    } catch (error) {
      show(!included);
      toastError(error);
    }
  };
};
