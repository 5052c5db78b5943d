import BadgeCheckIcon from 'lucide-react-native/icons/badge-check';
import StarIcon from 'lucide-react-native/icons/star';
import TagsIcon from 'lucide-react-native/icons/tags';
import { type FC, type ReactElement, useState } from 'react';
import type { Profile } from '../../domain/account/user';
import { QUERIES } from '../../domain/data/queries';
import type { Review } from '../../domain/trust/review';
import { Button } from '../components/common/Button';
import { EmptyState } from '../components/common/EmptyState';
import { Header } from '../components/common/Header';
import { Column, Row } from '../components/common/layout';
import { Loaded } from '../components/common/Loaded';
import { PagedList } from '../components/common/PagedList';
import { Screen } from '../components/common/Screen';
import { Segments } from '../components/common/Segments';
import { Tag } from '../components/common/Tag';
import { Text } from '../components/common/Text';
import { CardList } from '../components/listing/CardList';
import { BlockedState } from '../components/trust/BlockedState';
import { Avatar } from '../components/trust/Person';
import { PersonMenu } from '../components/trust/PersonMenu';
import { RatingSummary, ReviewRow } from '../components/trust/Reviews';
import { useWording } from '../context/LocaleContext';
import { useUserId } from '../context/SessionContext';
import { BLOCKED_USERS } from '../hooks/account/idSets';
import { useCanReview } from '../hooks/account/useCanReview';
import { useDoc } from '../hooks/data/useDoc';
import { useHasId } from '../hooks/data/useIdSet';
import { useList } from '../hooks/data/usePages';
import { useGo } from '../hooks/useGo';
import type { ScreenProps } from '../navigation/routes';

const TABS = ['listings', 'reviews'] as const;

const renderReview = (review: Review): ReactElement => (
  <ReviewRow review={review} />
);

const SellerPage: FC<{ profile: Profile }> = ({ profile }) => {
  const { t, format } = useWording();
  const go = useGo();
  const { id } = profile;
  const [tab, setTab] = useState<(typeof TABS)[number]>('listings');
  const listings = useList(QUERIES.sellerCards(id));
  const reviews = useList(QUERIES.reviewsOf(id), {
    enabled: tab === 'reviews',
  });
  const canReview = useCanReview(id);

  const header = (
    <>
      <Row gap={14}>
        <Avatar name={profile.displayName} size={68} />
        <Column grow gap={4}>
          <Text type="title" role="heading" own>
            {profile.displayName}
          </Text>
          <Text type="small" color="muted">
            {t('trust.memberSince', { date: format.date(profile.createdAt) })}
          </Text>
          {profile.verified ? (
            <Tag
              tone="action"
              icon={BadgeCheckIcon}
              label={t('trust.verified')}
            />
          ) : null}
        </Column>
      </Row>
      {profile.ratingCount > 0 ? <RatingSummary rating={profile} /> : null}
      {canReview ? (
        <Button
          look="secondary"
          icon={StarIcon}
          label={t('trust.writeReview')}
          onPress={() => go.to('WriteReview', { id })}
        />
      ) : null}
      <Segments
        values={TABS}
        value={tab}
        labelOf={option => t(`trust.tabs.${option}`)}
        onChange={setTab}
      />
    </>
  );
  const empty = (
    <EmptyState
      icon={tab === 'reviews' ? StarIcon : TagsIcon}
      tone="muted"
      title={t(`trust.emptyTitle.${tab}`)}
      body={t(`trust.emptyBody.${tab}`)}
    />
  );

  return tab === 'listings' ? (
    <CardList list={listings} header={header} empty={empty} />
  ) : (
    <PagedList
      list={reviews}
      renderItem={renderReview}
      header={header}
      empty={empty}
    />
  );
};

export const SellerScreen: FC<ScreenProps<'Seller'>> = ({
  route: {
    params: { id },
  },
}) => {
  const { t } = useWording();
  const profile = useDoc('profiles', id);
  const blocked = useHasId(BLOCKED_USERS, id);
  const isSelf = useUserId() === id;
  return (
    <Screen
      header={
        <Header title={t('trust.profile')}>
          {isSelf || !profile.data ? null : <PersonMenu userId={id} />}
        </Header>
      }
    >
      {blocked ? (
        <BlockedState userId={id} />
      ) : (
        <Loaded from={profile}>{data => <SellerPage profile={data} />}</Loaded>
      )}
    </Screen>
  );
};
