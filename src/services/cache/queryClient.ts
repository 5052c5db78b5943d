import { QueryClient } from '@tanstack/react-query';
import { MINUTE } from '../../../domain/time';
import { hasCode } from '../failure';
import { OFFLINE_AGE } from './persistence';

export const createQueryClient = (): QueryClient =>
  new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: MINUTE,
        // What leaves memory leaves the offline copy too.
        gcTime: OFFLINE_AGE,
        retry: (failures, error) =>
          failures < 1 && hasCode(error, 'unreachable', 'busy'),
      },
      // Never paused: a paused mutation fires by itself on reconnect, which a payment must not.
      mutations: { networkMode: 'always' },
    },
  });
