import { createTransport } from 'nodemailer';
import type { MailSender } from './providers';

export const smtpMail = (url: string, from: string): MailSender => {
  const transport = createTransport(url);
  return {
    send: async mail => {
      await transport.sendMail({ ...mail, from });
    },
  };
};
