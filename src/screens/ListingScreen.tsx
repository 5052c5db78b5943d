import type { FC } from 'react';
import { StyleSheet } from 'react-native';
import { cardOf } from '../../domain/listing/listing';
import type { MediaItem } from '../../domain/media/media';
import { Gone } from '../components/common/EmptyState';
import { Header } from '../components/common/Header';
import { Row } from '../components/common/layout';
import { Waiting } from '../components/common/Loaded';
import { Body, Footer, Screen } from '../components/common/Screen';
import { Section } from '../components/common/Section';
import { Text } from '../components/common/Text';
import { ContactBar } from '../components/detail/ContactBar';
import { Gallery } from '../components/detail/Gallery';
import { ListingMenu } from '../components/detail/ListingMenu';
import { Overview } from '../components/detail/Overview';
import { Particulars } from '../components/detail/Particulars';
import { GuideSection } from '../components/guide/GuideSection';
import { BoostTag } from '../components/listing/BoostTag';
import { OwnerActions } from '../components/mine/OwnerActions';
import { OwnerStatus } from '../components/mine/OwnerStatus';
import { BlockedState } from '../components/trust/BlockedState';
import { PersonCard } from '../components/trust/Person';
import { useWording } from '../context/LocaleContext';
import { useUserId } from '../context/SessionContext';
import { BLOCKED_USERS } from '../hooks/account/idSets';
import { useDoc } from '../hooks/data/useDoc';
import { useHasId } from '../hooks/data/useIdSet';
import { useHandedCard } from '../hooks/listing/useOpenListing';
import { useRecordView } from '../hooks/listing/useRecordView';
import { useAfterPaint } from '../hooks/useAfterPaint';
import type { ScreenProps } from '../navigation/routes';

const SKELETON = [260, 110, 160];

export const ListingScreen: FC<ScreenProps<'Listing'>> = ({
  route: {
    params: { id },
  },
}) => {
  const { t, format } = useWording();
  const userId = useUserId();
  // The photo, name and price paint at the tap. All else follows without holding that up.
  const painted = useAfterPaint();
  const loading = useDoc('listings', painted ? id : null);
  const listing = loading.data;
  const handed = useHandedCard(id);
  const card = listing === undefined ? handed : listing && cardOf(listing);
  const blocked = useHasId(BLOCKED_USERS, card?.ownerId ?? '');

  useRecordView(listing);

  if (!card || blocked) {
    return (
      <Screen header="">
        {card ? (
          <BlockedState userId={card.ownerId} />
        ) : (
          <Body>
            {card === null ? (
              <Gone />
            ) : (
              <Waiting on={loading} skeleton={SKELETON} />
            )}
          </Body>
        )}
      </Screen>
    );
  }
  const cover: MediaItem[] =
    card.coverUrl && card.category !== 'number'
      ? [{ id, type: 'image', url: card.coverUrl }]
      : [];
  const isOwn = card.ownerId === userId;

  return (
    <Screen
      header={
        <Header title="">{painted ? <ListingMenu card={card} /> : null}</Header>
      }
    >
      <Body gap={22}>
        <Gallery
          facts={card}
          media={listing?.media ?? cover}
          drawnCover={listing?.drawnCover ?? card.category === 'number'}
        />
        {listing && isOwn ? <OwnerStatus listing={listing} /> : null}
        <Overview facts={card} brief={!painted}>
          <Row style={styles.byline}>
            {painted ? (
              <>
                <BoostTag listing={card} />
                <Text type="caption" color="muted">
                  {format.ago(card.publishedAt)}
                </Text>
              </>
            ) : null}
          </Row>
        </Overview>
        {listing ? (
          <>
            <Particulars content={listing} />
            <Section title={t('listing.seller')}>
              <PersonCard userId={listing.ownerId} />
            </Section>
            <GuideSection listing={listing} />
          </>
        ) : null}
        {painted && !listing ? (
          <Waiting on={loading} skeleton={SKELETON.slice(2)} />
        ) : null}
      </Body>
      {listing ? (
        <Footer>
          {isOwn ? (
            <OwnerActions listing={listing} />
          ) : (
            <ContactBar listing={listing} />
          )}
        </Footer>
      ) : null}
    </Screen>
  );
};

const styles = StyleSheet.create({ byline: { minHeight: 24 } });
