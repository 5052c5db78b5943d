import type { FC } from 'react';
import { ContactForm } from '../components/account/ContactForm';
import { Body, Screen } from '../components/common/Screen';
import { Text } from '../components/common/Text';
import { useWording } from '../context/LocaleContext';
import type { ScreenProps } from '../navigation/routes';

export const ChangeContactScreen: FC<ScreenProps<'ChangeContact'>> = ({
  route: {
    params: { kind },
  },
  navigation,
}) => {
  const { t } = useWording();
  return (
    <Screen header={t(`account.targets.${kind}`)}>
      <Body>
        <Text color="muted">{t('account.changeContactBody')}</Text>
        <ContactForm kind={kind} onDone={navigation.goBack} />
      </Body>
    </Screen>
  );
};
