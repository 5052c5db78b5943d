import { useEffect } from 'react';
import { isOnMarket, type Listing } from '../../../domain/listing/listing';
import { uaeDay } from '../../../domain/time';
import { useEnvironment } from '../../context/EnvironmentContext';
import { useUserId } from '../../context/SessionContext';
import { call } from '../../services/calls';
import { launchStore } from '../../services/storage/stores';
import { newId } from '../../utils/newId';

/** The server counts a view once a day anyway; this only spares it the calls. */
const reported = new Set<string>();

const installId = async (): Promise<string> => {
  const id = (await launchStore().read()).installId ?? newId();
  await launchStore().update(launch =>
    launch.installId ? launch : { ...launch, installId: id },
  );
  return id;
};

export const useRecordView = (listing: Listing | null | undefined): void => {
  const { backend } = useEnvironment();
  const userId = useUserId();
  const listingId =
    listing && isOnMarket(listing) && listing.ownerId !== userId
      ? listing.id
      : null;

  useEffect(() => {
    const view = `${listingId}/${uaeDay(Date.now())}`;
    if (listingId && !reported.has(view)) {
      reported.add(view);
      installId()
        .then(id => call(backend, 'recordView', { listingId, installId: id }))
        .catch(() => reported.delete(view));
    }
  }, [backend, listingId]);
};
