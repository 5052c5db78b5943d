import type { LucideIcon } from 'lucide-react-native';
import UserRoundIcon from 'lucide-react-native/icons/user-round';
import type { FC, ReactNode } from 'react';
import { isMember, type User } from '../../../domain/account/user';
import { useWording } from '../../context/LocaleContext';
import { useAccount } from '../../hooks/account/useAccount';
import { useGo } from '../../hooks/useGo';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { Waiting } from '../common/Loaded';
import { Body } from '../common/Screen';

export const SignInPrompt: FC<{ icon: LucideIcon; body: string }> = ({
  icon,
  body,
}) => {
  const { t } = useWording();
  const go = useGo();
  return (
    <EmptyState icon={icon} title={t('account.signInFirst')} body={body}>
      <Button label={t('account.signIn')} onPress={() => go.to('SignIn')} />
    </EmptyState>
  );
};

export interface MembersOnlyProps {
  icon?: LucideIcon;
  /** Why a guest would want to sign in here. */
  body?: string;
  children(user: User): ReactNode;
}

const NOT_YET = { data: undefined, error: null, refetch: () => {} };

export const MembersOnly: FC<MembersOnlyProps> = ({
  icon = UserRoundIcon,
  body,
  children,
}) => {
  const { t } = useWording();
  const account = useAccount();
  if (isMember(account)) {
    return children(account);
  }
  return (
    <Body>
      {account === undefined ? (
        <Waiting on={NOT_YET} />
      ) : (
        <SignInPrompt icon={icon} body={body ?? t('account.why')} />
      )}
    </Body>
  );
};
