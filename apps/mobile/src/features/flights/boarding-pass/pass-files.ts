import { attachmentsTable, type AttachmentFile } from '@business-travel/domain/attachments';
import { BarcodeImageSchema, type Barcode } from '@business-travel/domain/flights';
import { matchLocale } from '@business-travel/domain/locales';
import { Q } from '@nozbe/watermelondb';
import { difference, omit } from 'es-toolkit';
import * as v from 'valibot';
import { defineLocalValue, listRecords, localValuesTable } from '../../../database';
import { reportUnexpectedError } from '../../../expected-errors';
import { defineLocalQuery, type AccountServices } from '../../../services';
import { getAttachmentPath } from '../../attachments';
import { parsePkpass, type BoardingPass } from './parse-pkpass';

export const PKPASS_MIME_TYPE = 'application/vnd.apple.pkpass';

/** The barcode of each .pkpass attachment as a data URI, by attachment id. */
const barcodeImages = defineLocalValue('barcode-images', v.record(v.string(), v.string()), {});

export const barcodeImagesQuery = defineLocalQuery([localValuesTable], barcodeImages.readValue);

export async function readPkpass(
  account: AccountServices,
  file: AttachmentFile,
): Promise<BoardingPass | null> {
  const bytes = await account.adapters.fileStore.readBytes(getAttachmentPath(account, file));
  return parsePkpass(bytes, matchLocale([account.i18n.language]));
}

/** The server draws a barcode once. Later calls work offline. */
export async function fetchBarcodeImage(
  { database, api }: AccountServices,
  attachmentId: string,
  barcode: Barcode,
): Promise<string> {
  const storedUri = (await barcodeImages.readValue(database))[attachmentId];
  if (storedUri) return storedUri;
  const { dataUri } = await api.requestJson('barcodes', BarcodeImageSchema, {
    method: 'post',
    json: barcode,
  });
  await barcodeImages.updateValue(database, (images) => ({ ...images, [attachmentId]: dataUri }));
  return dataUri;
}

/** Prepares the passes that were added offline or on another device, and forgets the barcodes of deleted ones. */
export async function downloadBarcodeImages(account: AccountServices): Promise<void> {
  const { database, adapters } = account;
  const storedIds = Object.keys(await barcodeImages.readValue(database));
  const files = await listRecords(database, attachmentsTable, Q.where('mimeType', PKPASS_MIME_TYPE));
  const deletedIds = difference(
    storedIds,
    files.map(({ id }) => id),
  );
  await barcodeImages.updateValue(database, (images) => omit(images, deletedIds));

  for (const file of files.filter(({ id }) => !storedIds.includes(id))) {
    const isDownloaded = (await adapters.fileStore.getDisplayUri(getAttachmentPath(account, file))) !== null;
    const pass = isDownloaded ? await readPkpass(account, file) : null;
    if (pass) await fetchBarcodeImage(account, file.id, pass.barcode).catch(reportUnexpectedError);
  }
}
