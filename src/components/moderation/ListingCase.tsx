import { skipToken, useQuery } from '@tanstack/react-query';
import PencilIcon from 'lucide-react-native/icons/pencil';
import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';
import type { FC } from 'react';
import { QUERIES } from '../../../domain/data/queries';
import { readFirst } from '../../../domain/data/scan';
import { priceVerdict } from '../../../domain/guide/verdict';
import { ATTR_FIELDS } from '../../../domain/listing/fields';
import {
  cardOf,
  type Listing,
  type ListingBody,
  type ListingRevision,
} from '../../../domain/listing/listing';
import { hintsFor, twinKeys } from '../../../domain/moderation/hints';
import { REASONS_FOR } from '../../../domain/moderation/verdict';
import { useEnvironment } from '../../context/EnvironmentContext';
import { useWording } from '../../context/LocaleContext';
import { usePriceGuide } from '../../hooks/listing/usePriceGuide';
import { readDoc } from '../../services/firestore/read';
import { isolate } from '../../utils/bidi';
import { SEPARATOR, valueText } from '../../utils/describeListing';
import { Banner } from '../common/Banner';
import { Waiting } from '../common/Loaded';
import { Tag } from '../common/Tag';
import { Text } from '../common/Text';
import { Overview } from '../detail/Overview';
import { ListingRow } from '../listing/ListingRow';
import { Changes } from './Changes';
import { ContactSheet } from './ContactSheet';
import { type CaseProps, VerdictCard } from './VerdictCard';

const Hints: FC<{ advert: Listing | ListingRevision }> = ({ advert }) => {
  const { source } = useEnvironment();
  const { t } = useWording();
  const query = QUERIES.twinCards(advert.category, twinKeys(advert));
  const twins = useQuery({
    queryKey: ['moderation', 'twins', query],
    queryFn: () => readFirst(source, query, 6),
  }).data;
  const guide = usePriceGuide(advert);
  const hints = hintsFor(advert, twins ?? []);
  if (guide && priceVerdict(guide, advert.priceAED) === 'suspicious') {
    hints.push('price-too-low');
  }
  return hints.map(hint => (
    <Banner
      key={hint}
      tone="caution"
      icon={TriangleAlertIcon}
      body={t(`moderation.hints.${hint}`)}
    />
  ));
};

const Advert: FC<{ body: ListingBody }> = ({ body }) => {
  const wording = useWording();
  const details = ATTR_FIELDS[body.category].flatMap(({ key }) => {
    const text = valueText(wording, key, body.attrs[key] ?? []);
    return text
      ? [`${wording.t(`fields.labels.${key}`)}: ${isolate(text)}`]
      : [];
  });
  return (
    <>
      <ContactSheet body={body} />
      <Overview facts={body} />
      {body.description ? (
        <Text type="small" own>
          {body.description}
        </Text>
      ) : null}
      <Text type="caption" color="muted">
        {details.join(SEPARATOR)}
      </Text>
    </>
  );
};

export const ListingCase: FC<CaseProps<Listing>> = ({
  item: listing,
  onDecide,
}) => {
  const { t } = useWording();
  const { backend } = useEnvironment();
  // Keyed by version, so that a verdict is never given on a revision held from before.
  const revision = useQuery({
    queryKey: ['moderation', 'revision', listing.id, listing.version],
    queryFn: listing.revision
      ? () => readDoc(backend, 'listingRevisions', listing.id)
      : skipToken,
  });
  const advert = listing.revision ? revision.data : listing;
  if (!advert) {
    return advert === null ? null : <Waiting on={revision} skeleton={[220]} />;
  }
  return (
    <VerdictCard
      ownerId={listing.ownerId}
      since={listing.queuedAt}
      reasons={REASONS_FOR.listing}
      onDecide={onDecide}
    >
      <Hints advert={advert} />
      {listing.revision ? (
        <>
          <Tag
            tone="action"
            icon={PencilIcon}
            label={t('moderation.revision')}
          />
          <ListingRow card={cardOf(listing)} withoutHeart />
          <Changes before={listing} after={advert} />
        </>
      ) : (
        <Advert body={listing} />
      )}
    </VerdictCard>
  );
};
