import BadgeCheckIcon from 'lucide-react-native/icons/badge-check';
import BellIcon from 'lucide-react-native/icons/bell';
import FileTextIcon from 'lucide-react-native/icons/file-text';
import GavelIcon from 'lucide-react-native/icons/gavel';
import LifeBuoyIcon from 'lucide-react-native/icons/life-buoy';
import LockIcon from 'lucide-react-native/icons/lock';
import MegaphoneIcon from 'lucide-react-native/icons/megaphone';
import SettingsIcon from 'lucide-react-native/icons/settings';
import TagsIcon from 'lucide-react-native/icons/tags';
import UserRoundIcon from 'lucide-react-native/icons/user-round';
import WalletIcon from 'lucide-react-native/icons/wallet';
import type { FC } from 'react';
import { isMember } from '../../domain/account/user';
import { SuspensionBanner } from '../components/account/SuspensionBanner';
import { Button } from '../components/common/Button';
import { Header } from '../components/common/Header';
import { LanguageSwitch } from '../components/common/LanguageSwitch';
import { Panel } from '../components/common/layout';
import { Menu } from '../components/common/Menu';
import { Body, Screen } from '../components/common/Screen';
import { Text } from '../components/common/Text';
import { PersonCard } from '../components/trust/Person';
import { useEnvironment } from '../context/EnvironmentContext';
import { useIntent } from '../context/IntentContext';
import { useWording } from '../context/LocaleContext';
import { useUserId } from '../context/SessionContext';
import { useAccount } from '../hooks/account/useAccount';
import { useSignOut } from '../hooks/account/useSignOut';
import { useUnreadNotifications } from '../hooks/inbox/useUnread';
import { useGo } from '../hooks/useGo';
import type { Destination } from '../navigation/routes';

export const MoreScreen: FC = () => {
  const { device, settings } = useEnvironment();
  const { t, format } = useWording();
  const go = useGo();
  const perform = useIntent();
  const signOut = useSignOut();
  const account = useAccount();

  const unread = useUnreadNotifications().length;
  const signedIn = useUserId() !== null;
  const opening =
    (...to: Destination) =>
    () =>
      perform({ type: 'open', to });

  return (
    <Screen
      header={
        <Header root title={t('home.tabs.More')}>
          <LanguageSwitch />
        </Header>
      }
    >
      <Body>
        <SuspensionBanner />
        {isMember(account) ? (
          <PersonCard userId={account.id} />
        ) : (
          <Panel>
            <Text type="heading">{t('account.welcome')}</Text>
            <Text color="muted">{t('account.why')}</Text>
            <Button
              label={t('account.signIn')}
              onPress={() => go.to('SignIn')}
            />
          </Panel>
        )}
        {account?.role === 'moderator' ? (
          <Menu
            title={t('more.staff')}
            items={[
              {
                label: t('moderation.title'),
                icon: GavelIcon,
                color: 'caution',
                onPress: opening('Moderation', undefined),
              },
            ]}
          />
        ) : null}
        <Menu
          title={t('more.trading')}
          items={[
            {
              label: t('mine.title'),
              icon: TagsIcon,
              onPress: opening('MyListings', undefined),
            },
            {
              label: t('requests.title'),
              icon: MegaphoneIcon,
              onPress: () => go.to('Requests'),
            },
            {
              label: t('wallet.title'),
              icon: WalletIcon,
              value: account
                ? format.fils(account.walletBalanceFils)
                : undefined,
              onPress: opening('Wallet', undefined),
            },
            {
              label: t('inbox.title'),
              icon: BellIcon,
              count: unread,
              onPress: opening('Inbox', undefined),
            },
          ]}
        />
        <Menu
          title={t('more.you')}
          items={[
            {
              label: t('identity.title'),
              icon: BadgeCheckIcon,
              value: account
                ? t(`identity.status.${account.verification}`)
                : undefined,
              onPress: opening('VerifyIdentity', undefined),
            },
            isMember(account) && {
              label: t('account.title'),
              icon: UserRoundIcon,
              onPress: () => go.to('Account'),
            },
            {
              label: t('more.settings'),
              icon: SettingsIcon,
              onPress: () => go.to('Settings'),
            },
          ]}
        />
        <Menu
          title={t('more.about')}
          items={[
            {
              label: t('more.support'),
              icon: LifeBuoyIcon,
              value: settings.supportEmail,
              onPress: () => device.openLink(`mailto:${settings.supportEmail}`),
            },
            {
              label: t('legal.terms.title'),
              icon: FileTextIcon,
              onPress: () => go.to('Legal', { page: 'terms' }),
            },
            {
              label: t('legal.privacy.title'),
              icon: LockIcon,
              onPress: () => go.to('Legal', { page: 'privacy' }),
            },
          ]}
        />
        {signedIn ? (
          <Button
            look="danger"
            label={t('account.signOut')}
            onPress={signOut}
          />
        ) : null}
      </Body>
    </Screen>
  );
};
