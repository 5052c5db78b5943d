import ClockIcon from 'lucide-react-native/icons/clock';
import WifiOffIcon from 'lucide-react-native/icons/wifi-off';
import type { FC } from 'react';
import { useWording } from '../../context/LocaleContext';
import { useOnline } from '../../hooks/data/useOnline';
import type { Payment } from '../../hooks/wallet/usePayment';
import { Banner } from '../common/Banner';
import { Button, type ButtonProps } from '../common/Button';
import { ErrorLine, Failure } from '../common/ErrorLine';

/** What there is to say about a payment that hasn't simply succeeded. */
export const PaymentStatus: FC<{ payment: Payment }> = ({
  payment: { phase, error },
}) => {
  const { t } = useWording();
  const online = useOnline();
  if (phase === 'confirming') {
    return (
      <Banner
        icon={ClockIcon}
        title={t('wallet.confirming')}
        body={t('wallet.confirmingBody')}
      />
    );
  }
  if (!online) {
    return (
      <Banner tone="caution" icon={WifiOffIcon} body={t('wallet.offline')} />
    );
  }
  return !error && (phase === 'failed' || phase === 'lost') ? (
    <ErrorLine text={t(`wallet.${phase}`)} />
  ) : (
    <Failure error={error} />
  );
};

export const PayButton: FC<{ payment: Payment } & ButtonProps> = ({
  payment,
  ...button
}) => <Button {...button} disabled={!useOnline()} busy={payment.underWay} />;
