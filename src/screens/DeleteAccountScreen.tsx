import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';
import WalletIcon from 'lucide-react-native/icons/wallet';
import type { FC } from 'react';
import { CodeForm } from '../components/account/CodeForm';
import { MembersOnly } from '../components/account/MembersOnly';
import { Banner } from '../components/common/Banner';
import { Body, Screen } from '../components/common/Screen';
import { useEnvironment } from '../context/EnvironmentContext';
import { useFeedback } from '../context/FeedbackContext';
import { useWording } from '../context/LocaleContext';
import { useCodeFlow } from '../hooks/account/useCodeFlow';
import { endSession } from '../services/account/auth';
import { call } from '../services/calls';

export const DeleteAccountScreen: FC = () => {
  const { backend } = useEnvironment();
  const { t, format } = useWording();
  const { toast } = useFeedback();
  const flow = useCodeFlow(async proof => {
    await call(backend, 'deleteAccount', proof);
    toast(t('account.deleted'));
    await endSession(backend);
  });
  return (
    <Screen header={t('account.delete')}>
      <MembersOnly>
        {({ phone, email, walletBalanceFils }) => (
          <Body>
            <Banner
              tone="bad"
              icon={CircleAlertIcon}
              title={t('account.deleteWarning')}
              body={t('account.deleteBody')}
            />
            {walletBalanceFils > 0 ? (
              <Banner
                tone="caution"
                icon={WalletIcon}
                body={t('account.balanceLost', {
                  balance: format.fils(walletBalanceFils),
                })}
              />
            ) : null}
            <CodeForm
              flow={flow}
              target={{ fixed: email ?? phone ?? '' }}
              confirm={{ label: t('account.deleteForGood'), look: 'danger' }}
            />
          </Body>
        )}
      </MembersOnly>
    </Screen>
  );
};
