import TagsIcon from 'lucide-react-native/icons/tags';
import type { FC, ReactElement } from 'react';
import { QUERIES } from '../../domain/data/queries';
import {
  cardOf,
  type Listing,
  type Shelf,
  SHELVES,
} from '../../domain/listing/listing';
import { MembersOnly } from '../components/account/MembersOnly';
import { Button } from '../components/common/Button';
import { EmptyState } from '../components/common/EmptyState';
import { Column } from '../components/common/layout';
import { PagedList } from '../components/common/PagedList';
import { Pinned, Screen } from '../components/common/Screen';
import { Segments } from '../components/common/Segments';
import { ListingRow } from '../components/listing/ListingRow';
import { OwnerActions } from '../components/mine/OwnerActions';
import { OwnerStatus } from '../components/mine/OwnerStatus';
import { DraftList } from '../components/post/DraftList';
import { useWording } from '../context/LocaleContext';
import { useList } from '../hooks/data/usePages';
import { useGo } from '../hooks/useGo';
import type { ScreenProps } from '../navigation/routes';

const renderListing = (listing: Listing): ReactElement => (
  <Column gap={8} testID="own-listing">
    <ListingRow card={cardOf(listing)} withoutHeart />
    <OwnerStatus listing={listing} />
    <OwnerActions key={listing.id} listing={listing} />
  </Column>
);

const ShelfList: FC<{ userId: string; shelf: Shelf }> = ({ userId, shelf }) => {
  const { t } = useWording();
  const go = useGo();
  return (
    <PagedList
      list={useList(QUERIES.shelf(userId, shelf))}
      renderItem={renderListing}
      gap={26}
      header={shelf === 'pending' ? <DraftList /> : null}
      empty={
        <EmptyState
          icon={TagsIcon}
          title={t('mine.emptyTitle')}
          body={t(`mine.empty.${shelf}`)}
        >
          <Button label={t('post.title')} onPress={() => go.to('Post')} />
        </EmptyState>
      }
    />
  );
};

export const MyListingsScreen: FC<ScreenProps<'MyListings'>> = ({
  route,
  navigation,
}) => {
  const { t } = useWording();
  const shelf = route.params?.shelf ?? 'live';
  return (
    <Screen header={t('mine.title')}>
      <Pinned>
        <Segments
          values={SHELVES}
          value={shelf}
          labelOf={option => t(`mine.shelves.${option}`)}
          onChange={next => navigation.setParams({ shelf: next })}
        />
      </Pinned>
      <MembersOnly icon={TagsIcon}>
        {({ id }) => <ShelfList key={shelf} userId={id} shelf={shelf} />}
      </MembersOnly>
    </Screen>
  );
};
