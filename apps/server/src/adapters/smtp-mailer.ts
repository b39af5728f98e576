import { createTransport } from 'nodemailer';
import { providerLastSuccess } from '../metrics';
import type { Mailer } from '../ports/mailer';

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  const transport = createTransport(smtpUrl);
  return {
    async sendMail(mail) {
      await transport.sendMail({ ...mail, from });
      providerLastSuccess.setToCurrentTime({ provider: 'SMTP' });
    },
  };
}
