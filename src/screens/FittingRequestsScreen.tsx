import { useQuery } from '@tanstack/react-query';
import MegaphoneIcon from 'lucide-react-native/icons/megaphone';
import { type FC, useCallback } from 'react';
import { cardOf, type ListingCard } from '../../domain/listing/listing';
import { requestsFitting } from '../../domain/requests/browse';
import type { WantedRequest } from '../../domain/requests/request';
import { EmptyState } from '../components/common/EmptyState';
import { Column } from '../components/common/layout';
import { Loaded } from '../components/common/Loaded';
import { PagedList } from '../components/common/PagedList';
import { Screen } from '../components/common/Screen';
import { ListingRow } from '../components/listing/ListingRow';
import { AnswerButton } from '../components/requests/AnswerButton';
import { WantedRow } from '../components/requests/RequestSummary';
import { useEnvironment } from '../context/EnvironmentContext';
import { useWording } from '../context/LocaleContext';
import { useHiddenOwners } from '../hooks/account/useHiddenOwners';
import { unpaged } from '../hooks/data/loadable';
import { useDoc } from '../hooks/data/useDoc';
import type { ScreenProps } from '../navigation/routes';

const FittingList: FC<{ card: ListingCard }> = ({ card }) => {
  const { source } = useEnvironment();
  const { t } = useWording();
  const { hiddenOwners, known } = useHiddenOwners();
  const requests = useQuery({
    queryKey: ['requests', 'fitting', card.id, hiddenOwners],
    queryFn: () => requestsFitting(source, card, hiddenOwners),
    enabled: known,
    staleTime: 0,
  });
  const renderFitting = useCallback(
    (request: WantedRequest) => (
      <Column gap={8}>
        <WantedRow request={request} />
        <AnswerButton key={request.id} request={request} listingId={card.id} />
      </Column>
    ),
    [card.id],
  );
  return (
    <PagedList
      list={unpaged(requests)}
      renderItem={renderFitting}
      gap={22}
      header={<ListingRow card={card} withoutHeart />}
      empty={
        <EmptyState
          icon={MegaphoneIcon}
          tone="muted"
          title={t('requests.noneTitle')}
          body={t('requests.noneFitting')}
        />
      }
    />
  );
};

export const FittingRequestsScreen: FC<ScreenProps<'FittingRequests'>> = ({
  route,
}) => {
  const { t } = useWording();
  return (
    <Screen header={t('requests.fitting')}>
      <Loaded from={useDoc('listings', route.params.id)}>
        {listing => <FittingList card={cardOf(listing)} />}
      </Loaded>
    </Screen>
  );
};
