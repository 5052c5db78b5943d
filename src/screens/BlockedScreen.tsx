import BanIcon from 'lucide-react-native/icons/ban';
import type { FC, ReactElement } from 'react';
import { Button } from '../components/common/Button';
import { EmptyState } from '../components/common/EmptyState';
import { Panel, Row } from '../components/common/layout';
import { PagedList } from '../components/common/PagedList';
import { Screen } from '../components/common/Screen';
import { PersonName } from '../components/trust/Person';
import { useIntent } from '../context/IntentContext';
import { useWording } from '../context/LocaleContext';
import { BLOCKED_USERS } from '../hooks/account/idSets';
import { unpaged } from '../hooks/data/loadable';
import { useIds } from '../hooks/data/useIdSet';

const BlockedRow: FC<{ userId: string }> = ({ userId }) => {
  const { t } = useWording();
  const perform = useIntent();
  return (
    <Panel>
      <Row apart>
        <PersonName userId={userId} />
        <Button
          small
          look="secondary"
          label={t('trust.unblock')}
          onPress={() => perform({ type: 'unblock', userId })}
        />
      </Row>
    </Panel>
  );
};

const renderBlocked = ({ id }: { id: string }): ReactElement => (
  <BlockedRow userId={id} />
);

export const BlockedScreen: FC = () => {
  const { t } = useWording();
  const ids = useIds(BLOCKED_USERS);
  return (
    <Screen header={t('trust.blockedUsers')}>
      <PagedList
        list={{ ...unpaged(ids), data: ids.data?.map(id => ({ id })) }}
        renderItem={renderBlocked}
        empty={
          <EmptyState
            icon={BanIcon}
            tone="muted"
            title={t('trust.nobodyBlocked')}
            body={t('trust.nobodyBlockedBody')}
          />
        }
      />
    </Screen>
  );
};
