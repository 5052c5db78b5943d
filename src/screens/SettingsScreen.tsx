import BanIcon from 'lucide-react-native/icons/ban';
import BellOffIcon from 'lucide-react-native/icons/bell-off';
import TrashIcon from 'lucide-react-native/icons/trash';
import UserRoundIcon from 'lucide-react-native/icons/user-round';
import type { FC } from 'react';
import { isMember, type User } from '../../domain/account/user';
import { toggled } from '../../domain/collections';
import { NOTIFICATION_TYPES } from '../../domain/notifications/notification';
import { LanguageField } from '../components/account/LanguageField';
import { Banner } from '../components/common/Banner';
import { Button } from '../components/common/Button';
import { FieldFrame } from '../components/common/FieldFrame';
import { Panel } from '../components/common/layout';
import { Menu } from '../components/common/Menu';
import { Body, Screen } from '../components/common/Screen';
import { ToggleRow } from '../components/common/ToggleRow';
import { NOTIFICATION_ICONS } from '../components/inbox/InboxRow';
import { useWording } from '../context/LocaleContext';
import { useAccount, useSetPreferences } from '../hooks/account/useAccount';
import { useSignOut } from '../hooks/account/useSignOut';
import { useAlertPermission } from '../hooks/inbox/useAlerts';
import { useGo } from '../hooks/useGo';

const AlertSettings: FC<{ user: User }> = ({ user: { muted } }) => {
  const { t } = useWording();
  const { choice, enable } = useAlertPermission();
  const setPreferences = useSetPreferences();
  return (
    <FieldFrame label={t('inbox.title')} hint={t('inbox.togglesHint')}>
      {choice === 'granted' ? null : (
        <Banner
          icon={BellOffIcon}
          tone="muted"
          body={t(choice ? 'inbox.alertsOff' : 'inbox.alertsUnavailable')}
        >
          {choice ? (
            <Button
              small
              label={t(
                choice === 'denied' ? 'common.openSettings' : 'inbox.enable',
              )}
              onPress={enable}
            />
          ) : null}
        </Banner>
      )}
      <Panel gap={4}>
        {NOTIFICATION_TYPES.map(type => (
          <ToggleRow
            key={type}
            icon={NOTIFICATION_ICONS[type]}
            label={t(`inbox.types.${type}`)}
            value={!muted.includes(type)}
            onChange={() => setPreferences({ muted: toggled(muted, type) })}
          />
        ))}
      </Panel>
    </FieldFrame>
  );
};

export const SettingsScreen: FC = () => {
  const { t } = useWording();
  const go = useGo();
  const signOut = useSignOut();
  const account = useAccount();
  return (
    <Screen header={t('more.settings')}>
      <Body>
        <LanguageField />
        {isMember(account) ? (
          <>
            <AlertSettings user={account} />
            <Menu
              items={[
                {
                  label: t('trust.blockedUsers'),
                  icon: BanIcon,
                  onPress: () => go.to('Blocked'),
                },
                {
                  label: t('account.title'),
                  icon: UserRoundIcon,
                  onPress: () => go.to('Account'),
                },
                {
                  label: t('account.delete'),
                  icon: TrashIcon,
                  color: 'bad',
                  onPress: () => go.to('DeleteAccount'),
                },
              ]}
            />
            <Button
              look="danger"
              label={t('account.signOut')}
              onPress={signOut}
            />
          </>
        ) : null}
      </Body>
    </Screen>
  );
};
