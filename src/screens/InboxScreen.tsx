import { useIsFocused } from '@react-navigation/native';
import BellIcon from 'lucide-react-native/icons/bell';
import type { FC, ReactElement } from 'react';
import { QUERIES } from '../../domain/data/queries';
import type { Notification } from '../../domain/notifications/notification';
import { MembersOnly } from '../components/account/MembersOnly';
import { Button } from '../components/common/Button';
import { EmptyState } from '../components/common/EmptyState';
import { Header } from '../components/common/Header';
import { PagedList } from '../components/common/PagedList';
import { Screen } from '../components/common/Screen';
import { InboxRow } from '../components/inbox/InboxRow';
import { useEnvironment } from '../context/EnvironmentContext';
import { useWording } from '../context/LocaleContext';
import { useUserId } from '../context/SessionContext';
import { useAction } from '../hooks/data/useAction';
import { useLiveList } from '../hooks/data/useLive';
import { useUnreadNotifications } from '../hooks/inbox/useUnread';
import { markInboxRead } from '../services/firestore/ownWrites';

const renderRow = (notification: Notification): ReactElement => (
  <InboxRow notification={notification} />
);

const Inbox: FC<{ userId: string }> = ({ userId }) => {
  const { t } = useWording();
  const inbox = useLiveList(QUERIES.inbox(userId), useIsFocused());
  return (
    <PagedList
      list={inbox}
      renderItem={renderRow}
      gap={0}
      skeleton={[80, 80, 80, 80]}
      empty={
        <EmptyState
          icon={BellIcon}
          title={t('inbox.emptyTitle')}
          body={t('inbox.emptyBody')}
        />
      }
    />
  );
};

export const InboxScreen: FC = () => {
  const { backend } = useEnvironment();
  const { t } = useWording();
  const userId = useUserId() ?? '';
  const hasUnread = useUnreadNotifications().length > 0;
  const markAll = useAction(() => markInboxRead(backend, userId));
  return (
    <Screen
      header={
        <Header title={t('inbox.title')}>
          {hasUnread ? (
            <Button
              small
              look="plain"
              label={t('inbox.markAllRead')}
              busy={markAll.busy}
              onPress={markAll.run}
            />
          ) : null}
        </Header>
      }
    >
      <MembersOnly icon={BellIcon}>
        {({ id }) => <Inbox userId={id} />}
      </MembersOnly>
    </Screen>
  );
};
