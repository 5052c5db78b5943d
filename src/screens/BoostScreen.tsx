import RocketIcon from 'lucide-react-native/icons/rocket';
import WalletIcon from 'lucide-react-native/icons/wallet';
import type { FC } from 'react';
import type { User } from '../../domain/account/user';
import { runningBoostEnd } from '../../domain/boost/boost';
import { isOnMarket, type Listing } from '../../domain/listing/listing';
import { MembersOnly } from '../components/account/MembersOnly';
import { Button } from '../components/common/Button';
import { EmptyState } from '../components/common/EmptyState';
import { Loaded } from '../components/common/Loaded';
import { Body, Screen } from '../components/common/Screen';
import { BoostCheckout } from '../components/wallet/BoostCheckout';
import { useWording } from '../context/LocaleContext';
import { LISTING_TOPICS } from '../hooks/data/loadable';
import { useLiveDoc } from '../hooks/data/useLive';
import { useGo } from '../hooks/useGo';
import { useBoostPackages } from '../hooks/wallet/useBoostPackages';
import { usePayment } from '../hooks/wallet/usePayment';
import type { ScreenProps } from '../navigation/routes';

const BoostFlow: FC<{ user: User; listing: Listing }> = ({ user, listing }) => {
  const { t, format } = useWording();
  const go = useGo();
  const packages = useBoostPackages();
  const payment = usePayment(`boost/${listing.id}`, LISTING_TOPICS);
  const { phase } = payment;
  const done = <Button label={t('common.done')} onPress={go.back} />;

  if (phase === 'succeeded' || phase === 'refunded') {
    const until = runningBoostEnd(listing, Date.now());
    return (
      <Body>
        {phase === 'succeeded' ? (
          <EmptyState
            icon={RocketIcon}
            tone="gold"
            title={t('boost.activeTitle')}
            body={
              until ? t('boost.activeBody', { date: format.date(until) }) : ''
            }
          >
            {done}
          </EmptyState>
        ) : (
          <EmptyState
            icon={WalletIcon}
            title={t('boost.refundedTitle')}
            body={t('boost.refundedBody')}
          >
            {done}
          </EmptyState>
        )}
      </Body>
    );
  }
  if (listing.ownerId !== user.id || !isOnMarket(listing)) {
    return (
      <Body>
        <EmptyState
          icon={RocketIcon}
          tone="muted"
          title={t('boost.notLiveTitle')}
          body={t('boost.notLiveBody')}
        >
          {done}
        </EmptyState>
      </Body>
    );
  }
  return (
    <Loaded from={packages}>
      {data => (
        <BoostCheckout
          user={user}
          listing={listing}
          packages={data}
          payment={payment}
        />
      )}
    </Loaded>
  );
};

export const BoostScreen: FC<ScreenProps<'Boost'>> = ({ route }) => {
  const { t } = useWording();
  const listing = useLiveDoc('listings', route.params.id);
  return (
    <Screen header={t('boost.title')}>
      <MembersOnly icon={RocketIcon}>
        {user => (
          <Loaded from={listing}>
            {data => <BoostFlow user={user} listing={data} />}
          </Loaded>
        )}
      </MembersOnly>
    </Screen>
  );
};
