import MailIcon from 'lucide-react-native/icons/mail';
import PhoneIcon from 'lucide-react-native/icons/phone';
import type { FC } from 'react';
import { checkName, type User } from '../../domain/account/user';
import { formatPhone } from '../../domain/input/loginTarget';
import { MembersOnly } from '../components/account/MembersOnly';
import { SuspensionBanner } from '../components/account/SuspensionBanner';
import { Button } from '../components/common/Button';
import { Menu } from '../components/common/Menu';
import { Body, Screen } from '../components/common/Screen';
import { TextField } from '../components/common/TextField';
import { useFeedback } from '../context/FeedbackContext';
import { useWording } from '../context/LocaleContext';
import { useSetPreferences } from '../hooks/account/useAccount';
import { useAction } from '../hooks/data/useAction';
import { useForm } from '../hooks/useForm';
import { useGo } from '../hooks/useGo';

const AccountForm: FC<{ user: User }> = ({ user }) => {
  const { t } = useWording();
  const { toast } = useFeedback();
  const go = useGo();
  const rename = useAction(useSetPreferences(), {
    onDone: saved => saved && toast(t('common.saved')),
  });
  const form = useForm(
    { displayName: user.displayName },
    checkName,
    rename.run,
  );
  return (
    <Body>
      <SuspensionBanner />
      <TextField
        {...form.text('displayName')}
        label={t('account.name')}
        hint={t('account.nameHint')}
        autoComplete="name"
      />
      <Button
        look="secondary"
        label={t('account.saveName')}
        disabled={form.values.displayName === user.displayName}
        busy={rename.busy}
        onPress={form.submit}
      />
      <Menu
        title={t('account.contacts')}
        items={[
          {
            label: t('account.targets.phone'),
            icon: PhoneIcon,
            value: user.phone ? formatPhone(user.phone) : t('account.notAdded'),
            onPress: () => go.to('ChangeContact', { kind: 'phone' }),
          },
          {
            label: t('account.targets.email'),
            icon: MailIcon,
            value: user.email ?? t('account.notAdded'),
            onPress: () => go.to('ChangeContact', { kind: 'email' }),
          },
        ]}
      />
    </Body>
  );
};

export const AccountScreen: FC = () => {
  const { t } = useWording();
  return (
    <Screen header={t('account.title')}>
      <MembersOnly>{user => <AccountForm user={user} />}</MembersOnly>
    </Screen>
  );
};
