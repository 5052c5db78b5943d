import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import type { ListingCard } from '../../../domain/listing/listing';
import { useCached } from '../data/useLive';
import { useGo } from '../useGo';

/** Hands the card over, so that the detail paints before the listing arrives. */
export const useOpenListing = (): ((card: ListingCard) => void) => {
  const queryClient = useQueryClient();
  const go = useGo();
  return useCallback(
    card => {
      queryClient.setQueryData(['card', card.id], card);
      go.to('Listing', { id: card.id });
    },
    [go, queryClient],
  );
};

export const useHandedCard = (id: string): ListingCard | undefined =>
  useCached(['card', id]);
