import type { FC } from 'react';
import type { ListingBody } from '../../../domain/listing/listing';
import { Gallery } from './Gallery';
import { Overview } from './Overview';
import { Particulars } from './Particulars';

/** A listing as buyers will see it, for its author and for moderators. */
export const ListingPreview: FC<{ body: ListingBody }> = ({ body }) => (
  <>
    <Gallery facts={body} media={body.media} drawnCover={body.drawnCover} />
    <Overview facts={body} />
    <Particulars content={body} />
  </>
);
