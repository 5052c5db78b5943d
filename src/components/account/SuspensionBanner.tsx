import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../hooks/account/useAccount';
import { GroundsBanner } from '../trust/Grounds';

export const SuspensionBanner: FC = () => {
  const { t } = useTranslation();
  const suspension = useAccount()?.suspension;
  return suspension ? (
    <GroundsBanner title={t('account.suspended')} {...suspension} />
  ) : null;
};
