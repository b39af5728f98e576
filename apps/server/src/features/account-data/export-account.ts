import { attachmentsTable, FILE_EXTENSIONS } from '@business-travel/domain/attachments';
import { documentsTable } from '@business-travel/domain/documents';
import { SYNCED_TABLES } from '@business-travel/domain/sync';
import { Zip, ZipPassThrough } from 'fflate';
import type { ServerContext } from '../../context';
import { listUserRecords } from '../../sync';
import { readAttachmentContent } from '../attachments';
import { readDocumentContent } from '../documents';
import { findOwnPosition } from '../safety';

interface ExportFile {
  name: string;
  bytes: Uint8Array;
}

function createJsonFile(name: string, value: unknown): ExportFile {
  return { name: `${name}.json`, bytes: Buffer.from(JSON.stringify(value, null, 2)) };
}

async function* generateFiles(context: ServerContext, userId: string): AsyncGenerator<ExportFile> {
  const { database } = context;
  yield createJsonFile(
    'user',
    await database
      .selectFrom('users')
      .select(['id', 'email', 'createdAt'])
      .where('id', '=', userId)
      .executeTakeFirstOrThrow(),
  );
  yield createJsonFile('devicePosition', (await findOwnPosition(database, userId)) ?? null);
  for (const table of SYNCED_TABLES)
    yield createJsonFile(table.name, await listUserRecords(database, table, userId));
  for (const { id, mimeType } of await listUserRecords(database, attachmentsTable, userId)) {
    const bytes = await readAttachmentContent(context, userId, id);
    if (bytes) yield { name: `attachments/${id}.${FILE_EXTENSIONS[mimeType]}`, bytes };
  }
  for (const { id } of await listUserRecords(database, documentsTable, userId)) {
    const bytes = await readDocumentContent(context, userId, id);
    if (bytes) yield { name: `documents/${id}.pdf`, bytes };
  }
}

/** A ZIP archive of the user's records and attachments. Only one file is in memory at a time. */
export async function* generateAccountArchive(
  context: ServerContext,
  userId: string,
): AsyncGenerator<Uint8Array> {
  const chunks: Uint8Array[] = [];
  const archive = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
  });
  for await (const { name, bytes } of generateFiles(context, userId)) {
    const entry = new ZipPassThrough(name);
    archive.add(entry);
    entry.push(bytes, true);
    yield* chunks.splice(0);
  }
  archive.end();
  yield* chunks;
}
