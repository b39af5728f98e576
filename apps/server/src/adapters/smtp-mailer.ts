import { createTransport } from 'nodemailer';
import type { Mailer } from '../ports/mailer';

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  const transport = createTransport(smtpUrl);
  return {
    async sendMail(mail) {
      await transport.sendMail({ ...mail, from });
    },
  };
}
