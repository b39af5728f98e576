import type { Mail, Mailer } from '@business-travel/server/src/ports/mailer';

export class FakeMailer implements Mailer {
  onMail?: (mail: Mail) => void;
  private readonly sentMails: Mail[] = [];

  sendMail(mail: Mail): Promise<void> {
    this.sentMails.push(mail);
    this.onMail?.(mail);
    return Promise.resolve();
  }

  listMails(recipient: string): Mail[] {
    return this.sentMails.filter((mail) => mail.to === recipient);
  }
}
