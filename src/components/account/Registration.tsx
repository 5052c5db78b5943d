import type { FC } from 'react';
import { checkName } from '../../../domain/account/user';
import { useWording } from '../../context/LocaleContext';
import { useCall } from '../../hooks/data/useAction';
import { useForm } from '../../hooks/useForm';
import { useGo } from '../../hooks/useGo';
import { Button } from '../common/Button';
import { Failure } from '../common/ErrorLine';
import { Column, Row } from '../common/layout';
import { Text } from '../common/Text';
import { TextField } from '../common/TextField';
import { LanguageField } from './LanguageField';

export interface RegistrationProps {
  name: string;
  /** Lets the screen keep the name across the restart that a change of language takes. */
  onNameChange(name: string): void;
}

export const Registration: FC<RegistrationProps> = ({ name, onNameChange }) => {
  const { t, locale } = useWording();
  const go = useGo();
  const register = useCall('register', { inline: true, area: 'sign-in' });
  const form = useForm({ displayName: name }, checkName, ({ displayName }) =>
    register.run({ displayName, locale, acceptsTerms: true }),
  );
  return (
    <>
      <Text type="display" role="heading">
        {t('account.aboutYou')}
      </Text>
      <TextField
        {...form.text('displayName')}
        label={t('account.name')}
        hint={t('account.nameHint')}
        autoComplete="name"
        onChangeText={displayName => {
          form.set({ displayName });
          onNameChange(displayName);
        }}
      />
      <LanguageField />
      <Column>
        <Text type="small" color="muted">
          {t('account.termsNotice')}
        </Text>
        <Row wrap gap={0}>
          <Button
            small
            look="plain"
            label={t('legal.terms.title')}
            onPress={() => go.to('Legal', { page: 'terms' })}
          />
          <Button
            small
            look="plain"
            label={t('legal.privacy.title')}
            onPress={() => go.to('Legal', { page: 'privacy' })}
          />
        </Row>
      </Column>
      <Failure error={register.error} />
      <Button
        label={t('account.agree')}
        busy={register.busy}
        onPress={form.submit}
      />
    </>
  );
};
