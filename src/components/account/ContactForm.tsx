import type { FC } from 'react';
import { useEnvironment } from '../../context/EnvironmentContext';
import { useWording } from '../../context/LocaleContext';
import { useCodeFlow } from '../../hooks/account/useCodeFlow';
import { call } from '../../services/calls';
import { CodeForm } from './CodeForm';

/** Adds or replaces the account's phone or e-mail, proved by a code. */
export const ContactForm: FC<{ kind: 'phone' | 'email'; onDone?(): void }> = ({
  kind,
  onDone,
}) => {
  const { backend } = useEnvironment();
  const { t } = useWording();
  const flow = useCodeFlow(proof =>
    call(backend, 'changeContact', proof).then(onDone),
  );
  return (
    <CodeForm
      flow={flow}
      target={{ kind }}
      confirm={{ label: t('common.confirm') }}
    />
  );
};
