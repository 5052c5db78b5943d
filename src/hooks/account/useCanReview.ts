import { skipToken, useQuery } from '@tanstack/react-query';
import { joinIds } from '../../../domain/data/documents';
import { QUERIES } from '../../../domain/data/queries';
import { readFirst } from '../../../domain/data/scan';
import { useEnvironment } from '../../context/EnvironmentContext';
import { useUserId } from '../../context/SessionContext';
import { readDoc } from '../../services/firestore/read';

/** Whether the user has chatted with this seller, and has not reviewed them yet. */
export const useCanReview = (sellerId: string): boolean => {
  const { backend, source } = useEnvironment();
  const userId = useUserId();
  const check = async (authorId: string): Promise<boolean> => {
    const [chat] = await readFirst(
      source,
      QUERIES.chatsBetween(authorId, sellerId),
      1,
    );
    return (
      Boolean(chat?.lastMessage) &&
      !(await readDoc(backend, 'reviews', joinIds(sellerId, authorId)))
    );
  };
  return (
    useQuery({
      queryKey: ['reviews', 'allowed', sellerId, userId],
      queryFn: userId ? () => check(userId) : skipToken,
      staleTime: 0,
    }).data ?? false
  );
};
