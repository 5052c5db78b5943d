import MegaphoneIcon from 'lucide-react-native/icons/megaphone';
import PlusIcon from 'lucide-react-native/icons/plus';
import type { FC } from 'react';
import { QUERIES } from '../../domain/data/queries';
import { MembersOnly } from '../components/account/MembersOnly';
import { Button } from '../components/common/Button';
import { EmptyState } from '../components/common/EmptyState';
import { PagedList } from '../components/common/PagedList';
import { Footer, Pinned, Screen } from '../components/common/Screen';
import { Segments } from '../components/common/Segments';
import { RequestBrowser } from '../components/requests/RequestBrowser';
import { renderRequest } from '../components/requests/RequestSummary';
import { useIntent } from '../context/IntentContext';
import { useWording } from '../context/LocaleContext';
import { useList } from '../hooks/data/usePages';
import type { ScreenProps } from '../navigation/routes';

const TABS = ['browse', 'mine'] as const;

const OwnRequests: FC<{ userId: string }> = ({ userId }) => {
  const { t } = useWording();
  return (
    <PagedList
      list={useList(QUERIES.requestsOf(userId))}
      renderItem={renderRequest}
      empty={
        <EmptyState
          icon={MegaphoneIcon}
          title={t('requests.noneMineTitle')}
          body={t('requests.pitch')}
        />
      }
    />
  );
};

export const RequestsScreen: FC<ScreenProps<'Requests'>> = ({
  route,
  navigation,
}) => {
  const { t } = useWording();
  const perform = useIntent();
  const tab = route.params?.tab === 'mine' ? 'mine' : 'browse';
  return (
    <Screen header={t('requests.title')}>
      <Pinned>
        <Segments
          values={TABS}
          value={tab}
          labelOf={option => t(`requests.tabs.${option}`)}
          onChange={next => navigation.setParams({ tab: next })}
        />
      </Pinned>
      {tab === 'browse' ? (
        <RequestBrowser />
      ) : (
        <MembersOnly icon={MegaphoneIcon} body={t('requests.pitch')}>
          {({ id }) => <OwnRequests userId={id} />}
        </MembersOnly>
      )}
      <Footer>
        <Button
          icon={PlusIcon}
          label={t('requests.post')}
          onPress={() =>
            perform({ type: 'open', to: ['RequestForm', undefined] })
          }
        />
      </Footer>
    </Screen>
  );
};
