import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import type { AddressInfo } from 'node:net';
import { MAX_IMPORT_BYTES } from '@business-travel/domain/imports';
import { SECOND_MS } from '@business-travel/domain/time';
import {
  SMTPServer,
  type SMTPServerDataStream,
  type SMTPServerOptions,
  type SMTPServerSession,
} from 'smtp-server';
import type { Config } from '../../config';
import type { ServerContext } from '../../context';
import type { RunningService } from '../../feature';
import { ApiError } from '../../http';
import { OperatorError } from '../../operator-error';
import { getRecipient, receiveMail } from './receive-mail';
import { SmtpError } from './smtp-error';

/** Each connection can hold one message in memory. */
const MAX_CONNECTION_COUNT = 30;
const CLOSE_TIMEOUT_MS = 10 * SECOND_MS;

async function readTlsOptions(config: Config): Promise<SMTPServerOptions> {
  const { INBOUND_SMTP_CERTIFICATE_FILE: certificatePath, INBOUND_SMTP_KEY_FILE: keyPath } = config;
  // smtp-server would otherwise offer STARTTLS with its publicly known key.
  if (!certificatePath && !keyPath) return { disabledCommands: ['AUTH', 'STARTTLS'] };
  if (!certificatePath || !keyPath) {
    throw new Error('INBOUND_SMTP_CERTIFICATE_FILE and INBOUND_SMTP_KEY_FILE must be set together');
  }
  return {
    disabledCommands: ['AUTH'],
    cert: await readFile(certificatePath),
    key: await readFile(keyPath),
    minVersion: 'TLSv1.2',
  };
}

/** SMTP has one reply for all recipients of a message, so the sender must deliver to each separately. */
async function checkRecipient(
  context: ServerContext,
  address: string,
  { envelope }: SMTPServerSession,
): Promise<void> {
  await getRecipient(context, address);
  if (envelope.rcptTo.length > 0) throw new SmtpError(452, 'Too many recipients');
}

async function receiveData(
  context: ServerContext,
  stream: SMTPServerDataStream,
  session: SMTPServerSession,
): Promise<void> {
  const { mailFrom, rcptTo } = session.envelope;
  const chunks: Buffer[] = [];
  stream.on('data', (chunk: Buffer) => !stream.sizeExceeded && chunks.push(chunk));
  await once(stream, 'end');
  if (stream.sizeExceeded) throw new SmtpError(552, `Message exceeds ${MAX_IMPORT_BYTES} bytes`);
  const client = {
    ip: session.remoteAddress,
    helo: session.hostNameAppearsAs,
    sender: mailFrom ? mailFrom.address : '',
  };
  await receiveMail(context, Buffer.concat(chunks), client, rcptTo[0]?.address ?? '');
}

async function createServer(context: ServerContext): Promise<SMTPServer> {
  function convertToSmtpError(error: unknown): SmtpError {
    if (error instanceof SmtpError) return error;
    if (error instanceof ApiError) return new SmtpError(452, error.message);
    context.logger.error({ error }, 'Receiving a mail failed');
    return new SmtpError(451, 'Temporary failure');
  }

  function sendReply(operation: Promise<void>, callback: (error?: Error) => void): void {
    operation.then(
      () => callback(),
      (error: unknown) => callback(convertToSmtpError(error)),
    );
  }

  return new SMTPServer({
    ...(await readTlsOptions(context.config)),
    name: context.config.FORWARDING_DOMAIN,
    size: MAX_IMPORT_BYTES,
    maxClients: MAX_CONNECTION_COUNT,
    closeTimeout: CLOSE_TIMEOUT_MS,
    disableReverseLookup: true,
    onRcptTo: ({ address }, session, callback) =>
      sendReply(checkRecipient(context, address, session), callback),
    onData: (stream, session, callback) => sendReply(receiveData(context, stream, session), callback),
  });
}

/** Accepts mail for the accounts' forwarding addresses only, and sends none on. */
export async function startSmtpListener(context: ServerContext): Promise<RunningService & { port: number }> {
  const { INBOUND_SMTP_HOST: host, INBOUND_SMTP_PORT: port } = context.config;
  try {
    const smtpServer = await createServer(context);
    smtpServer.on('error', (error) => context.logger.debug({ error }, 'An SMTP connection failed'));
    const listener = smtpServer.listen(port, host);
    await once(listener, 'listening');
    return {
      port: (listener.address() as AddressInfo).port,
      stop: () => new Promise((resolve) => smtpServer.close(resolve)),
    };
  } catch (error) {
    throw new OperatorError(
      `Cannot receive mail on INBOUND_SMTP_HOST (${host}), INBOUND_SMTP_PORT (${port}): ${String(error)}`,
    );
  }
}
