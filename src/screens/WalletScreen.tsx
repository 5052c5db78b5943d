import { useIsFocused } from '@react-navigation/native';
import PlusIcon from 'lucide-react-native/icons/plus';
import ReceiptTextIcon from 'lucide-react-native/icons/receipt-text';
import WalletIcon from 'lucide-react-native/icons/wallet';
import type { FC, ReactElement } from 'react';
import type { User } from '../../domain/account/user';
import { QUERIES } from '../../domain/data/queries';
import type { WalletTxn } from '../../domain/wallet/wallet';
import { MembersOnly } from '../components/account/MembersOnly';
import { Button } from '../components/common/Button';
import { EmptyState } from '../components/common/EmptyState';
import { Panel } from '../components/common/layout';
import { Money } from '../components/common/Money';
import { PagedList } from '../components/common/PagedList';
import { Screen } from '../components/common/Screen';
import { Section } from '../components/common/Section';
import { Text } from '../components/common/Text';
import { LedgerRow } from '../components/wallet/LedgerRow';
import { useWording } from '../context/LocaleContext';
import { useLiveList } from '../hooks/data/useLive';
import { useGo } from '../hooks/useGo';

const renderRow = (row: WalletTxn): ReactElement => <LedgerRow row={row} />;

const Ledger: FC<{ user: User }> = ({ user }) => {
  const { t, format } = useWording();
  const go = useGo();
  return (
    <PagedList
      list={useLiveList(QUERIES.ledger(user.id), useIsFocused())}
      renderItem={renderRow}
      skeleton={[72, 72, 72]}
      header={
        <>
          <Panel testID="balance">
            <Text type="kicker" color="action">
              {t('wallet.balance')}
            </Text>
            <Money
              amount={format.dirhams(user.walletBalanceFils)}
              type="figureHuge"
            />
            <Text type="small" color="muted">
              {t('wallet.purpose')}
            </Text>
            <Button
              icon={PlusIcon}
              label={t('wallet.topUp')}
              onPress={() => go.to('TopUp')}
            />
          </Panel>
          <Section title={t('wallet.history')} />
        </>
      }
      empty={
        <EmptyState
          icon={ReceiptTextIcon}
          tone="muted"
          title={t('wallet.emptyTitle')}
          body={t('wallet.emptyBody')}
        />
      }
    />
  );
};

export const WalletScreen: FC = () => {
  const { t } = useWording();
  return (
    <Screen header={t('wallet.title')}>
      <MembersOnly icon={WalletIcon}>
        {user => <Ledger user={user} />}
      </MembersOnly>
    </Screen>
  );
};
