import ClockIcon from 'lucide-react-native/icons/clock';
import EyeIcon from 'lucide-react-native/icons/eye';
import HeartIcon from 'lucide-react-native/icons/heart';
import RocketIcon from 'lucide-react-native/icons/rocket';
import type { FC } from 'react';
import { activeTier } from '../../../domain/boost/boost';
import { REMINDER_DAYS } from '../../../domain/listing/lifecycle';
import type { Listing } from '../../../domain/listing/listing';
import { daysLeft } from '../../../domain/time';
import { useWording } from '../../context/LocaleContext';
import { useDoc } from '../../hooks/data/useDoc';
import { isolate } from '../../utils/bidi';
import { SEPARATOR } from '../../utils/describeListing';
import { Banner } from '../common/Banner';
import { Column, Row } from '../common/layout';
import { Tag } from '../common/Tag';
import { GroundsBanner } from '../trust/Grounds';

/** Where a listing stands, for its owner. */
export const OwnerStatus: FC<{ listing: Listing }> = ({ listing }) => {
  const { t, format } = useWording();
  const now = Date.now();
  const { status, expiresAt, boostUntil, publishedAt } = listing;
  const tier = activeTier(listing, now);
  const refused = useDoc(
    'listingRevisions',
    listing.revision === 'rejected' ? listing.id : null,
  ).data;
  const days = expiresAt === null ? null : daysLeft(expiresAt, now);

  return (
    <Column gap={8}>
      <GroundsBanner
        title={t(`listing.status.${status}`)}
        reason={listing.rejectReason}
        note={listing.rejectNote}
      />
      {refused ? (
        <GroundsBanner
          title={t('mine.editRejected')}
          reason={refused.rejectReason}
          note={refused.rejectNote}
        />
      ) : null}
      {listing.queuedAt === null ? null : (
        <Banner
          icon={ClockIcon}
          body={t(listing.revision ? 'mine.editWaiting' : 'mine.waiting')}
        />
      )}
      {publishedAt === null || status === 'removed' ? null : (
        <Row wrap gap={6}>
          {days === null ? (
            <Tag tone="caution" label={t(`listing.status.${status}`)} />
          ) : (
            <Tag
              tone={days <= REMINDER_DAYS ? 'caution' : 'good'}
              label={t('mine.daysLeft', { count: days })}
            />
          )}
          {tier && boostUntil ? (
            <Tag
              tone="gold"
              icon={RocketIcon}
              label={[
                isolate(t(`boost.tiers.${tier}`)),
                t('mine.daysLeft', { count: daysLeft(boostUntil, now) }),
              ].join(SEPARATOR)}
            />
          ) : null}
          <Tag
            icon={EyeIcon}
            label={t('mine.views', {
              count: listing.views,
              figure: format.number(listing.views),
            })}
          />
          <Tag
            icon={HeartIcon}
            label={t('mine.saves', {
              count: listing.saves,
              figure: format.number(listing.saves),
            })}
          />
        </Row>
      )}
    </Column>
  );
};
