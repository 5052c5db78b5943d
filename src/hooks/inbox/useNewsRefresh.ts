import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import type { NotificationType } from '../../../domain/notifications/notification';
import { outdate, type Topic } from '../data/loadable';
import { useUnreadNotifications } from './useUnread';

const OUTDATED_BY: Partial<Record<NotificationType, readonly Topic[]>> = {
  listing_status: ['listings', 'listingRevisions'],
  boost_expiry: ['listings'],
  price_drop: ['listings'],
  request: ['requests'],
  account: ['profiles'],
};

/** Listens for unread notifications, and reads again whatever the latest one is news of. */
export const useNewsRefresh = (): void => {
  const queryClient = useQueryClient();
  const [latest] = useUnreadNotifications({ listen: true });
  const handled = useRef(latest?.createdAt ?? 0);

  useEffect(() => {
    if (latest && latest.createdAt > handled.current) {
      handled.current = latest.createdAt;
      outdate(queryClient, OUTDATED_BY[latest.type] ?? []);
    }
  }, [latest, queryClient]);
};
