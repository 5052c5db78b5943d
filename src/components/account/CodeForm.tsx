import { type FC, useState } from 'react';
import { StyleSheet } from 'react-native';
import { checkCode } from '../../../domain/account/loginCode';
import { formatPhone } from '../../../domain/input/loginTarget';
import { FONTS } from '../../constants/typography';
import { useWording } from '../../context/LocaleContext';
import type { CodeFlow } from '../../hooks/account/useCodeFlow';
import { useForm } from '../../hooks/useForm';
import { leftToRight } from '../../utils/bidi';
import { Button, type ButtonProps } from '../common/Button';
import { Failure } from '../common/ErrorLine';
import { Column } from '../common/layout';
import { Text } from '../common/Text';
import { TextField } from '../common/TextField';

export interface CodeFormProps {
  flow: CodeFlow;
  /** What may be typed, or the one address that the code has to go to. */
  target: { kind: 'any' | 'phone' | 'email' } | { fixed: string };
  confirm: Pick<ButtonProps, 'label' | 'look'>;
}

const KEYPADS = { any: 'email', phone: 'tel', email: 'email' } as const;
const EXAMPLES = {
  any: '050 123 4567',
  phone: '050 123 4567',
  email: 'name@example.com',
};

const CodeStep: FC<Omit<CodeFormProps, 'target'> & { sentTo: string }> = ({
  flow,
  confirm,
  sentTo,
}) => {
  const { t, errorText } = useWording();
  const { prove, send, secondsToResend } = flow;
  const form = useForm({ code: '' }, checkCode, ({ code }) => prove.run(code));
  const field = form.text('code');
  return (
    <>
      <Text color="muted">
        {t('account.codeSent', { target: leftToRight(formatPhone(sentTo)) })}
      </Text>
      <TextField
        {...field}
        error={
          field.error ?? (prove.error ? errorText(prove.error) : undefined)
        }
        label={t('account.code')}
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        onSubmitEditing={form.submit}
        style={styles.code}
      />
      <Button {...confirm} busy={prove.busy} onPress={form.submit} />
      <Failure error={send.error} />
      <Button
        look="plain"
        label={
          secondsToResend > 0
            ? t('account.resendIn', { seconds: secondsToResend })
            : t('account.resend')
        }
        disabled={secondsToResend > 0}
        busy={send.busy}
        onPress={() => send.run(sentTo)}
      />
    </>
  );
};

export const CodeForm: FC<CodeFormProps> = ({ flow, target, confirm }) => {
  const { t, errorText } = useWording();
  const [text, setText] = useState('fixed' in target ? target.fixed : '');
  const { send, sentTo } = flow;

  return (
    <Column gap={12}>
      {sentTo ? (
        <>
          <CodeStep flow={flow} confirm={confirm} sentTo={sentTo} />
          {'kind' in target ? (
            <Button
              look="plain"
              label={t('account.changeTarget')}
              onPress={flow.startOver}
            />
          ) : null}
        </>
      ) : (
        <>
          {'kind' in target ? (
            <TextField
              label={t(`account.targets.${target.kind}`)}
              placeholder={EXAMPLES[target.kind]}
              inputMode={KEYPADS[target.kind]}
              autoCapitalize="none"
              autoCorrect={false}
              value={text}
              error={send.error ? errorText(send.error) : undefined}
              onChangeText={setText}
              onSubmitEditing={() => send.run(text)}
            />
          ) : (
            <Failure error={send.error} />
          )}
          <Button
            label={t('account.sendCode')}
            busy={send.busy}
            onPress={() => send.run(text)}
          />
        </>
      )}
    </Column>
  );
};

const styles = StyleSheet.create({
  code: {
    textAlign: 'center',
    fontFamily: FONTS.figures.strong,
    fontSize: 24,
    letterSpacing: 8,
  },
});
