import { type FC, useEffect, useEffectEvent } from 'react';
import { isMember } from '../../domain/account/user';
import { CodeForm } from '../components/account/CodeForm';
import { Registration } from '../components/account/Registration';
import { Header } from '../components/common/Header';
import { LanguageSwitch } from '../components/common/LanguageSwitch';
import { Column } from '../components/common/layout';
import { Body, Screen } from '../components/common/Screen';
import { Skeleton } from '../components/common/Skeleton';
import { Text } from '../components/common/Text';
import { useEnvironment } from '../context/EnvironmentContext';
import { useIntent } from '../context/IntentContext';
import { useWording } from '../context/LocaleContext';
import { useAccount } from '../hooks/account/useAccount';
import { useCodeFlow } from '../hooks/account/useCodeFlow';
import type { ScreenProps } from '../navigation/routes';
import { signInWithCode } from '../services/account/auth';

export const SignInScreen: FC<ScreenProps<'SignIn'>> = ({
  route: { params },
  navigation,
}) => {
  const { backend } = useEnvironment();
  const { t } = useWording();
  const account = useAccount();
  const isDone = isMember(account);
  const perform = useIntent();
  const flow = useCodeFlow(proof => signInWithCode(backend, proof));

  const resume = useEffectEvent(() => {
    navigation.goBack();
    if (params?.intent) {
      void perform(params.intent);
    }
  });
  useEffect(() => {
    if (isDone) {
      resume();
    }
  }, [isDone]);

  return (
    <Screen
      header={
        <Header title={t('account.signIn')}>
          {account ? null : <LanguageSwitch />}
        </Header>
      }
    >
      <Body>
        {account === null ? (
          <>
            <Column gap={8}>
              <Text type="display" role="heading">
                {t('account.welcome')}
              </Text>
              <Text color="muted">{t('account.why')}</Text>
            </Column>
            <CodeForm
              flow={flow}
              target={{ kind: 'any' }}
              confirm={{ label: t('common.continue') }}
            />
          </>
        ) : null}
        {account === undefined || isDone ? (
          <Skeleton heights={[70, 70]} />
        ) : null}
        {account && !isDone ? (
          <Registration
            name={params?.name ?? ''}
            onNameChange={name => navigation.setParams({ name })}
          />
        ) : null}
      </Body>
    </Screen>
  );
};
