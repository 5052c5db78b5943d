import { defineSecret, defineString } from 'firebase-functions/params';
import { buildFunctions } from './core/buildFunctions';
import { releaseProviders } from './providers/release';

const region = defineString('REGION', {
  description: 'Where the functions run. The app has to name the same region.',
});
const mailFrom = defineString('MAIL_FROM', {
  description: 'The sender of sign-in e-mails.',
});
const smtpUrl = defineSecret('SMTP_URL');

module.exports = buildFunctions({
  providers: () =>
    releaseProviders({ smtpUrl: smtpUrl.value(), mailFrom: mailFrom.value() }),
  now: Date.now,
  options: { region, secrets: [smtpUrl] },
});
