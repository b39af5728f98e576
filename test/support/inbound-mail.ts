import { buildConfirmationText } from '@business-travel/dev-server/src/builders/imports';
import { accountsTable } from '@business-travel/domain/accounts';
import { startSmtpListener } from '@business-travel/server/src/features/imports/smtp-listener';
import { createTransport } from 'nodemailer';

/** Starts the real SMTP listener of a test server on a loopback port. */
export async function startInboundMail(server, settings = {}) {
  const { port, stop } = await startSmtpListener({
    ...server.context,
    config: { ...server.context.config, ...settings },
  });

  async function getForwardingAddress(user) {
    const [account] = await server.pullRecords(user, accountsTable);
    return account.forwardingAddress;
  }

  /** By default, `user` forwards two flights and a hotel in Munich from 12 to 14 April 2027. */
  async function forwardMail(user, mailFields = {}, transportOptions = {}) {
    return createTransport({ host: '127.0.0.1', port, ...transportOptions }).sendMail({
      from: user.email,
      to: await getForwardingAddress(user),
      subject: 'Fwd: Your trip',
      text: buildConfirmationText('2027-04-12'),
      ...mailFields,
    });
  }

  return { stop, getForwardingAddress, forwardMail };
}
