import { type FC, useState } from 'react';
import type { User } from '../../../domain/account/user';
import {
  type BoostPackage,
  type BoostTier,
  runningBoostEnd,
  STANDARD_PACKAGES,
} from '../../../domain/boost/boost';
import { cardOf, type Listing } from '../../../domain/listing/listing';
import { daysLeft } from '../../../domain/time';
import {
  toFils,
  topUpToCover,
  type WalletTxn,
} from '../../../domain/wallet/wallet';
import { useEnvironment } from '../../context/EnvironmentContext';
import { useWording } from '../../context/LocaleContext';
import { useGo } from '../../hooks/useGo';
import type { Payment } from '../../hooks/wallet/usePayment';
import { call } from '../../services/calls';
import { isolate } from '../../utils/bidi';
import { SEPARATOR } from '../../utils/describeListing';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { ChoiceCard } from '../common/ChoiceCard';
import { ErrorLine } from '../common/ErrorLine';
import { Column } from '../common/layout';
import { Money } from '../common/Money';
import { OneOfField } from '../common/OneOfField';
import { Body, Footer } from '../common/Screen';
import { ListingRow } from '../listing/ListingRow';
import { PosterCard } from '../listing/PosterCard';
import { PayButton, PaymentStatus } from './PaymentStatus';

export interface BoostCheckoutProps {
  user: User;
  listing: Listing;
  packages: BoostPackage[];
  payment: Payment;
}

const METHODS = ['wallet', 'card'] as const;

export const BoostCheckout: FC<BoostCheckoutProps> = ({
  user,
  listing,
  packages,
  payment,
}) => {
  const { backend } = useEnvironment();
  const { t, format } = useWording();
  const go = useGo();
  const [tier, setTier] = useState<BoostTier>('featured');
  const [method, setMethod] = useState<WalletTxn['method']>(
    user.walletBalanceFils > 0 ? 'wallet' : 'card',
  );

  const now = Date.now();
  const { priceAED } =
    packages.find(pack => pack.tier === tier) ?? STANDARD_PACKAGES[tier];
  const runningUntil = runningBoostEnd(listing, now);
  const byCard = method === 'card' && priceAED > 0;
  const isShort =
    !byCard && user.walletBalanceFils < toFils(priceAED) && !payment.underWay;
  const shortfall = topUpToCover(priceAED, user.walletBalanceFils);
  const preview = {
    ...cardOf(listing),
    boostTier: tier,
    boostUntil: Number.MAX_SAFE_INTEGER,
  };

  const pay = (): void => {
    const order = {
      listingId: listing.id,
      tier,
      shown: { priceAED, boostUntil: runningUntil },
    };
    payment.pay({
      terms: [order, byCard],
      cardFils: byCard ? toFils(priceAED) : null,
      send: (key, cardToken) =>
        call(backend, 'buyBoost', { ...order, key, cardToken }),
    });
  };

  return (
    <>
      <Body gap={14}>
        {tier === 'free' ? (
          <ListingRow card={preview} still />
        ) : (
          <PosterCard card={preview} still />
        )}
        <Column gap={8} role="radiogroup" aria-label={t('boost.packages')}>
          {packages.map(pack => {
            const used = pack.tier === 'free' && listing.freeBoostUsed;
            return (
              <ChoiceCard
                key={pack.tier}
                label={[
                  isolate(t(`boost.tiers.${pack.tier}`)),
                  t('boost.days', { count: pack.days }),
                ].join(SEPARATOR)}
                hint={
                  used
                    ? t('errors.free-boost-used')
                    : t(`boost.benefits.${pack.tier}`)
                }
                selected={pack.tier === tier}
                disabled={used}
                onPress={() => setTier(pack.tier)}
              >
                <Money amount={format.number(pack.priceAED)} />
              </ChoiceCard>
            );
          })}
        </Column>
        {priceAED > 0 ? (
          <OneOfField
            label={t('boost.payWith')}
            hint={
              byCard
                ? t('boost.refundNotice')
                : t('boost.balance', {
                    amount: format.fils(user.walletBalanceFils),
                  })
            }
            values={METHODS}
            value={method}
            labelOf={option => t(`wallet.methods.${option}`)}
            onChange={setMethod}
          />
        ) : null}
      </Body>
      <Footer>
        {runningUntil ? (
          <Banner
            tone="caution"
            body={t('boost.replaces', {
              days: t('boost.days', { count: daysLeft(runningUntil, now) }),
            })}
          />
        ) : null}
        {isShort ? (
          <>
            <ErrorLine text={t('errors.insufficient-balance')} />
            <Button
              label={t('boost.topUpBy', {
                amount: format.fils(toFils(shortfall)),
              })}
              onPress={() => go.to('TopUp', { amountAED: shortfall })}
            />
          </>
        ) : (
          <>
            <PaymentStatus payment={payment} />
            <PayButton
              payment={payment}
              look="boost"
              label={
                priceAED > 0
                  ? t('boost.pay', { amount: format.money(priceAED) })
                  : t('boost.startFree')
              }
              onPress={pay}
            />
          </>
        )}
      </Footer>
    </>
  );
};
