import { hash } from 'node:crypto';
import {
  documentsTable,
  hasPdfHeader,
  type DocumentUpload,
  type TravelDocument,
} from '@business-travel/domain/documents';
import { tripsTable } from '@business-travel/domain/trips';
import type { ServerContext } from '../../context';
import type { Database, Transaction } from '../../database';
import { ApiError } from '../../http';
import { getTranslator } from '../../i18n';
import { runTransaction } from '../../run-transaction';
import { deleteRecords, findRecord, lockUsers, saveRecord } from '../../sync';
import { getCompany, getMember, getUserLocale } from '../companies';
import { enqueueNotifications } from '../notifications';
import { storeDocumentContent } from './document-content';

interface DocumentKey {
  companyId: string;
  userId: string;
  id: string;
}

/** Omits the documents that an earlier company gave the member. */
export async function listMemberDocuments(
  database: Database,
  companyId: string,
  userId: string,
): Promise<TravelDocument[]> {
  await getMember(database, companyId, userId);
  return database
    .selectFrom('documents')
    .select(['id', 'updatedAt', 'companyId', 'tripId', 'title', 'sizeBytes', 'sha256', 'uploadedBy'])
    .where('userId', '=', userId)
    .where('companyId', '=', companyId)
    .orderBy('updatedAt', 'desc')
    .execute();
}

async function announceDocument(
  transaction: Transaction,
  { userId, id, title, replacesId }: DocumentKey & DocumentUpload,
): Promise<void> {
  const t = getTranslator(await getUserLocale(transaction, userId), 'documents');
  await enqueueNotifications(transaction, [
    {
      userId,
      title: t(replacesId ? 'replaced' : 'published'),
      body: title,
      channelId: 'general',
      data: { type: 'route', path: `/documents/${id}` },
    },
  ]);
}

/** Repeating a request with the same id and bytes stores one document and sends one push message. */
export async function publishDocument(
  context: ServerContext,
  upload: DocumentKey & DocumentUpload,
  bytes: Uint8Array,
): Promise<void> {
  const { database } = context;
  const { companyId, userId, id, title, tripId = null, replacesId } = upload;
  const companyDocuments = await listMemberDocuments(database, companyId, userId);
  if (!hasPdfHeader(bytes)) throw new ApiError(415, 'not_a_pdf', 'The body is not a PDF file');
  if (tripId !== null && !(await findRecord(database, tripsTable, userId, tripId))) {
    throw new ApiError(404, 'not_found', `tripId (${tripId}) is not a trip of this member`);
  }
  const sha256 = hash('sha256', bytes);
  const stored = await findRecord(database, documentsTable, userId, id);
  if (stored && (stored.sha256 !== sha256 || stored.companyId !== companyId)) {
    throw new ApiError(409, 'id_conflict', `id (${id}) already has other content`);
  }
  const replacedIds = companyDocuments
    .map((document) => document.id)
    .filter((storedId) => storedId === replacesId && storedId !== id);

  await storeDocumentContent(context, userId, id, bytes);
  await runTransaction(context, async (transaction, now) => {
    await lockUsers(transaction, [userId]);
    const isRepeated = (await findRecord(transaction, documentsTable, userId, id)) !== undefined;
    const { name: uploadedBy } = await getCompany(transaction, companyId);
    const document = {
      id,
      companyId,
      tripId,
      title,
      sha256,
      uploadedBy,
      sizeBytes: bytes.length,
      updatedAt: now,
    };
    await saveRecord(transaction, documentsTable, userId, document);
    await deleteRecords(transaction, documentsTable, userId, replacedIds);
    if (!isRepeated) await announceDocument(transaction, upload);
  });
}

export async function withdrawDocument(
  transaction: Transaction,
  { companyId, userId, id }: DocumentKey,
): Promise<void> {
  const documents = await listMemberDocuments(transaction, companyId, userId);
  if (!documents.some((document) => document.id === id)) {
    throw new ApiError(404, 'not_found', `id (${id}) is not a document of this member`);
  }
  await deleteRecords(transaction, documentsTable, userId, [id]);
}
