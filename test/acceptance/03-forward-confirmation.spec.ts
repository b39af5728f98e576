import { expect, test } from '../support/browser/fixtures';
import { startInboundMail } from '../support/inbound-mail';

test('a mail forwarded over SMTP becomes a trip', async ({ server, openPhone }) => {
  const user = await server.createUser();
  const inboundMail = await startInboundMail(server);
  await inboundMail.forwardMail(user).finally(inboundMail.stop);
  const phone = await openPhone(user, { path: '/import' });

  await phone.getButton('Accept all 3').click();

  await phone.page.waitForURL(/\/trips\//);
  await expect(phone.getText('MAD → MUC')).toBeVisible();
});
