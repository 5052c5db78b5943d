import BadgeCheckIcon from 'lucide-react-native/icons/badge-check';
import ClockIcon from 'lucide-react-native/icons/clock';
import type { FC } from 'react';
import { MembersOnly } from '../components/account/MembersOnly';
import { EmptyState } from '../components/common/EmptyState';
import { Body, Screen } from '../components/common/Screen';
import { IdentityForm } from '../components/trust/IdentityForm';
import { useWording } from '../context/LocaleContext';

export const VerifyIdentityScreen: FC = () => {
  const { t } = useWording();
  return (
    <Screen header={t('identity.title')}>
      <MembersOnly icon={BadgeCheckIcon}>
        {({ verification, verificationGrounds }) =>
          verification === 'none' || verification === 'rejected' ? (
            <IdentityForm grounds={verificationGrounds} />
          ) : (
            <Body>
              <EmptyState
                icon={verification === 'verified' ? BadgeCheckIcon : ClockIcon}
                title={t(`identity.status.${verification}`)}
                body={t(`identity.bodies.${verification}`)}
              />
            </Body>
          )
        }
      </MembersOnly>
    </Screen>
  );
};
