import CreditCardIcon from 'lucide-react-native/icons/credit-card';
import { type FC, useEffect } from 'react';
import {
  checkTopUp,
  FILS_PER_AED,
  TOP_UP_AED,
} from '../../domain/wallet/wallet';
import { Chip, ChipCloud } from '../components/common/Chip';
import { Body, Footer, Screen } from '../components/common/Screen';
import { Text } from '../components/common/Text';
import { AmountField } from '../components/common/TextField';
import { PayButton, PaymentStatus } from '../components/wallet/PaymentStatus';
import { useEnvironment } from '../context/EnvironmentContext';
import { useFeedback } from '../context/FeedbackContext';
import { useWording } from '../context/LocaleContext';
import { useForm } from '../hooks/useForm';
import { usePayment } from '../hooks/wallet/usePayment';
import type { ScreenProps } from '../navigation/routes';
import { call } from '../services/calls';

const USUAL_AMOUNTS = [50, 100, 250, 500];

export const TopUpScreen: FC<ScreenProps<'TopUp'>> = ({
  route,
  navigation,
}) => {
  const { t, format } = useWording();
  const { backend } = useEnvironment();
  const { toast } = useFeedback();
  const payment = usePayment('topUp');
  const form = useForm(
    { amountAED: String(route.params?.amountAED ?? '') },
    checkTopUp,
    fils =>
      payment.pay({
        terms: fils,
        cardFils: fils,
        send: (key, cardToken) =>
          call(backend, 'topUp', {
            key,
            cardToken: cardToken ?? '',
            amountAED: fils / FILS_PER_AED,
          }),
      }),
  );

  useEffect(() => {
    if (payment.phase === 'succeeded') {
      toast(t('wallet.toppedUp'));
      navigation.goBack();
    }
  }, [navigation, payment.phase, t, toast]);

  return (
    <Screen header={t('wallet.topUp')}>
      <Body>
        <AmountField
          {...form.text('amountAED')}
          label={t('wallet.amount')}
          hint={t('wallet.amountHint', {
            min: format.money(TOP_UP_AED.min),
            max: format.money(TOP_UP_AED.max),
          })}
        />
        <ChipCloud>
          {USUAL_AMOUNTS.map(amount => (
            <Chip
              key={amount}
              label={format.money(amount)}
              onPress={() => form.set({ amountAED: String(amount) })}
            />
          ))}
        </ChipCloud>
        <Text type="small" color="muted">
          {t('wallet.purpose')}
        </Text>
      </Body>
      <Footer>
        <PaymentStatus payment={payment} />
        <PayButton
          payment={payment}
          icon={CreditCardIcon}
          label={t('wallet.payByCard')}
          onPress={form.submit}
        />
      </Footer>
    </Screen>
  );
};
