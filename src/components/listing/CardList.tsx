import type { FC, ReactElement } from 'react';
import { paidTier } from '../../../domain/boost/boost';
import type { ListingCard } from '../../../domain/listing/listing';
import { PagedList, type PagedListProps } from '../common/PagedList';
import { ListingRow } from './ListingRow';
import { PosterCard } from './PosterCard';

const kindOf = (card: ListingCard): string =>
  paidTier(card, Date.now()) ? 'poster' : 'row';

const renderCard = (card: ListingCard): ReactElement =>
  kindOf(card) === 'poster' ? (
    <PosterCard card={card} />
  ) : (
    <ListingRow card={card} />
  );

export const CardList: FC<
  Omit<PagedListProps<ListingCard>, 'renderItem'>
> = props => <PagedList {...props} renderItem={renderCard} kindOf={kindOf} />;
