import type { FC } from 'react';
import { useWording } from '../../context/LocaleContext';
import { useAccount } from '../../hooks/account/useAccount';
import { GroundsBanner } from '../trust/Grounds';

export const SuspensionBanner: FC = () => {
  const { t } = useWording();
  const suspension = useAccount()?.suspension;
  return suspension ? (
    <GroundsBanner title={t('account.suspended')} {...suspension} />
  ) : null;
};
