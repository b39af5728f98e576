import { randomUUID } from 'node:crypto';
import {
  createPendingImport,
  MAX_IMPORT_TITLE_LENGTH,
  MAX_SENDER_LENGTH,
} from '@business-travel/domain/imports';
import { trimToNull } from '@business-travel/domain/text';
import { DAY_MS } from '@business-travel/domain/time';
import PostalMime from 'postal-mime';
import type { ServerContext } from '../../context';
import { sanitizeText } from '../../database/sanitize-text';
import { defineRateLimit } from '../../http';
import { authenticateSender, type Author, type SmtpClient } from './authenticate-sender';
import type { HoldReason } from './import-files';
import { SmtpError } from './smtp-error';
import { storeImportFile } from './store-import-file';

interface Recipient {
  id: string;
  email: string;
}

const MAX_HEADER_BYTES = 128 * 1024;
/** Held mail has its own limit, so that strangers cannot use up the owner's. */
const mailLimit = defineRateLimit({ name: 'import-mail', maxCount: 200, windowMs: DAY_MS });
const heldMailLimit = defineRateLimit({ name: 'import-held-mail', maxCount: 10, windowMs: DAY_MS });

export async function getRecipient({ database }: ServerContext, address: string): Promise<Recipient> {
  const recipient = await database
    .selectFrom('accounts')
    .innerJoin('users', 'users.id', 'accounts.userId')
    .select(['users.id', 'users.email'])
    .where('forwardingAddress', '=', sanitizeText(address).toLowerCase())
    .executeTakeFirst();
  if (!recipient) throw new SmtpError(550, 'Unknown recipient');
  return recipient;
}

function findHoldReason(author: Author, recipient: Recipient): HoldReason | null {
  if (author.address !== recipient.email) return 'unknown_sender';
  return author.isVerified ? null : 'unverified_sender';
}

function truncateHeader(value: string, maxLength: number): string | null {
  return trimToNull(sanitizeText(value.replace(/[\s\p{Cc}]+/gu, ' ').slice(0, maxLength)));
}

/** Decodes the headers only. The body is decoded in a worker thread. */
async function readSubject(message: Buffer): Promise<string> {
  const [headerSection = ''] = message.toString('utf8', 0, MAX_HEADER_BYTES).split(/\r?\n\r?\n/, 1);
  return (await PostalMime.parse(`${headerSection}\r\n\r\n`)).subject ?? '';
}

/** Resolves once the mail is stored durably. */
export async function receiveMail(
  context: ServerContext,
  message: Buffer,
  client: SmtpClient,
  address: string,
): Promise<void> {
  const recipient = await getRecipient(context, address);
  const author = await authenticateSender(context, message, client);
  const holdReason = findHoldReason(author, recipient);
  await (holdReason ? heldMailLimit : mailLimit).consumeRequest(context, recipient.id);

  const id = randomUUID();
  const now = context.adapters.clock.now();
  await storeImportFile(context, { userId: recipient.id, id, storedAt: now, holdReason }, message, {
    ...createPendingImport('mail', now),
    id,
    updatedAt: now,
    title: truncateHeader(await readSubject(message), MAX_IMPORT_TITLE_LENGTH),
    rawFrom: truncateHeader(author.address, MAX_SENDER_LENGTH),
  });
}
