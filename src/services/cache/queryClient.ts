import { QueryClient } from '@tanstack/react-query';
import { HOUR, MINUTE } from '../../../domain/time';
import { hasCode } from '../failure';

export const createQueryClient = (): QueryClient =>
  new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: MINUTE,
        gcTime: HOUR,
        retry: (failures, error) =>
          failures < 1 && hasCode(error, 'unreachable', 'busy'),
      },
      // Never paused: a paused mutation fires by itself on reconnect, which a payment must not.
      mutations: { networkMode: 'always' },
    },
  });
