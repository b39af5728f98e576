import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { expect, it, onTestFinished } from 'vitest';
import { createSmtpMailer } from './smtp-mailer';

it('delivers a mail over SMTP', async () => {
  const messages = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, _session, callback) {
      messages.push(await text(stream));
      callback();
    },
  });
  await new Promise((resolve) => smtpServer.listen(0, '127.0.0.1', resolve));
  onTestFinished(() => smtpServer.close());
  const mailer = createSmtpMailer(
    `smtp://127.0.0.1:${smtpServer.server.address().port}`,
    'no-reply@example.com',
  );

  await mailer.sendMail({ to: 'alex@example.com', subject: 'Your sign-in code', text: '12345678' });

  expect(messages).toEqual([expect.stringContaining('Subject: Your sign-in code')]);
});
