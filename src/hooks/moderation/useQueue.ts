import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import type { CallInput } from '../../../domain/calls/contract';
import type { Documents } from '../../../domain/data/documents';
import { QUERIES } from '../../../domain/data/queries';
import type { Query } from '../../../domain/data/query';
import type { Grounds } from '../../../domain/moderation/verdict';
import { useEnvironment } from '../../context/EnvironmentContext';
import { useFeedback } from '../../context/FeedbackContext';
import { call } from '../../services/calls';
import { LISTING_TOPICS, outdate, type Paged } from '../data/loadable';
import { useList } from '../data/usePages';

const QUEUES = {
  listings: { query: QUERIES.listingQueue(), verdict: 'judgeListing' },
  requests: { query: QUERIES.requestQueue(), verdict: 'judgeRequest' },
  identityChecks: { query: QUERIES.identityQueue(), verdict: 'judgeIdentity' },
  reports: { query: QUERIES.reportQueue(), verdict: 'resolveReport' },
} as const;

/** With fewer than this left in hand, the next page is fetched. */
const LOW_WATER = 5;

export type QueueName = keyof typeof QUEUES;

/** No grounds approves an item, or dismisses a report. */
export type Decide = (grounds: Grounds | null) => void;

const countKey = (name: QueueName): string[] => ['moderation', 'count', name];

export const useQueueCount = (name: QueueName): number | undefined => {
  const { source } = useEnvironment();
  return useQuery({
    queryKey: countKey(name),
    queryFn: () => source.count(QUEUES[name].query),
    staleTime: 0,
  }).data;
};

interface Queue<Item> {
  items: Paged<Item>;
  decide(item: Item, grounds: Grounds | null): void;
}

/** An item leaves at the tap, so the next is already there. It returns if the verdict fails. */
export const useQueue = <Name extends QueueName>(
  name: Name,
): Queue<Documents[Name]> => {
  const { backend } = useEnvironment();
  const { toastError } = useFeedback();
  const queryClient = useQueryClient();
  const { query, verdict } = QUEUES[name];
  const list = useList(query as Query<Name>, { moderating: true });
  const [decided, setDecided] = useState<string[]>([]);

  const versionOf = (item: Documents[QueueName]): number =>
    'version' in item ? item.version : item.createdAt;
  const markOf = (item: Documents[QueueName]): string =>
    `${item.id}/${versionOf(item)}`;
  const data = list.data?.filter(item => !decided.includes(markOf(item)));

  const isLow = list.hasMore && (data?.length ?? 0) < LOW_WATER;
  const loadMore = useEffectEvent(list.loadMore);
  useEffect(() => {
    if (isLow) {
      loadMore();
    }
  }, [isLow]);

  return {
    items: { ...list, data },
    decide: async (item, grounds) => {
      setDecided(marks => [...marks, markOf(item)]);
      queryClient.setQueryData<number>(
        countKey(name),
        count => count && count - 1,
      );
      try {
        const input: CallInput<'judgeListing'> = {
          id: item.id,
          version: versionOf(item),
          grounds,
        };
        await call(backend, verdict, input);
        outdate(queryClient, [...LISTING_TOPICS, 'requests', 'profiles'], {
          canWait: true,
        });
      } catch (error) {
        toastError(error);
        setDecided(marks => marks.filter(mark => mark !== markOf(item)));
        await queryClient.invalidateQueries({ queryKey: ['moderation'] });
      }
    },
  };
};
