import type { Providers } from './providers';
import { smtpMail } from './smtpMail';

interface ProviderSettings {
  smtpUrl?: string;
  mailFrom?: string;
}

/** The operator's SMS, payment and media adapters belong here. */
export const releaseProviders = ({
  smtpUrl,
  mailFrom,
}: ProviderSettings): Providers => ({
  mail: smtpUrl && mailFrom ? smtpMail(smtpUrl, mailFrom) : undefined,
});
