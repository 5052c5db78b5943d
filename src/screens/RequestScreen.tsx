import SearchXIcon from 'lucide-react-native/icons/search-x';
import type { FC } from 'react';
import type { WantedRequest } from '../../domain/requests/request';
import { decodeSearch } from '../../domain/search/params';
import { EmptyState } from '../components/common/EmptyState';
import { Header } from '../components/common/Header';
import { Loaded } from '../components/common/Loaded';
import { MenuButton } from '../components/common/Menu';
import { Screen } from '../components/common/Screen';
import { Section } from '../components/common/Section';
import { CardList } from '../components/listing/CardList';
import { OwnFits } from '../components/requests/OwnFits';
import { RequestOwnerTools } from '../components/requests/RequestOwnerTools';
import { RequestSummary } from '../components/requests/RequestSummary';
import { BlockedState } from '../components/trust/BlockedState';
import { PersonCard } from '../components/trust/Person';
import { useSafetyItems } from '../components/trust/useSafetyItems';
import { useWording } from '../context/LocaleContext';
import { useUserId } from '../context/SessionContext';
import { BLOCKED_USERS } from '../hooks/account/idSets';
import { useDoc } from '../hooks/data/useDoc';
import { useHasId } from '../hooks/data/useIdSet';
import { useResults } from '../hooks/search/useResults';
import type { ScreenProps } from '../navigation/routes';

const RequestPage: FC<{ request: WantedRequest }> = ({ request }) => {
  const { t } = useWording();
  const userId = useUserId();
  const isOwn = userId === request.ownerId;
  return (
    <CardList
      list={useResults(decodeSearch(request.search), 'newest')}
      header={
        <>
          <RequestSummary request={request} />
          {isOwn ? (
            <RequestOwnerTools request={request} />
          ) : (
            <PersonCard userId={request.ownerId} />
          )}
          {userId && !isOwn ? (
            <OwnFits request={request} userId={userId} />
          ) : null}
          <Section title={t('requests.matching')} />
        </>
      }
      empty={
        <EmptyState
          icon={SearchXIcon}
          tone="muted"
          title={t('requests.noMatchesTitle')}
          body={t(isOwn ? 'requests.noMatchesOwn' : 'requests.noMatchesOther')}
        />
      }
    />
  );
};

const RequestMenu: FC<{ request: WantedRequest }> = ({ request }) => (
  <MenuButton
    items={useSafetyItems(
      { targetType: 'request', targetId: request.id },
      request.ownerId,
    )}
  />
);

export const RequestScreen: FC<ScreenProps<'Request'>> = ({ route }) => {
  const { t } = useWording();
  const userId = useUserId();
  const loading = useDoc('requests', route.params.id);
  const request = loading.data;
  const blocked = useHasId(BLOCKED_USERS, request?.ownerId ?? '');
  return (
    <Screen
      header={
        <Header title={t('requests.one')}>
          {request && request.ownerId !== userId ? (
            <RequestMenu request={request} />
          ) : null}
        </Header>
      }
    >
      {request && blocked ? (
        <BlockedState userId={request.ownerId} />
      ) : (
        <Loaded from={loading}>{data => <RequestPage request={data} />}</Loaded>
      )}
    </Screen>
  );
};
