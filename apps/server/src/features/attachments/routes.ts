import { hash } from 'node:crypto';
import { attachmentsTable, MAX_ATTACHMENT_BYTES } from '@business-travel/domain/attachments';
import { IdSchema } from '@business-travel/domain/records';
import * as v from 'valibot';
import { ApiError, createFileResponse, defineRoute, type Route } from '../../http';
import { findRecord } from '../../sync';
import { readAttachmentContent, storeAttachmentContent } from './attachment-content';

const CONTENT_RESOURCE = { path: '/attachments/:id/content', params: v.object({ id: IdSchema }) };

export const attachmentRoutes: Route[] = [
  defineRoute(
    {
      ...CONTENT_RESOURCE,
      method: 'PUT',
      summary: 'Upload the bytes of a synced attachment',
      maxBodyBytes: MAX_ATTACHMENT_BYTES,
    },
    async ({ context, user, params: { id }, request }) => {
      const attachment = await findRecord(context.database, attachmentsTable, user.id, id);
      if (!attachment) throw new ApiError(404, 'not_found', `id (${id}) is not an attachment of this user`);
      const bytes = new Uint8Array(await request.arrayBuffer());
      if (hash('sha256', bytes) !== attachment.sha256) {
        throw new ApiError(400, 'checksum_mismatch', `The body does not have sha256 (${attachment.sha256})`);
      }
      await storeAttachmentContent(context, user.id, id, bytes);
    },
  ),
  defineRoute(
    { ...CONTENT_RESOURCE, method: 'GET', summary: 'Download the bytes of an attachment' },
    async ({ context, user, params: { id } }) => {
      const bytes = await readAttachmentContent(context, user.id, id);
      if (!bytes)
        throw new ApiError(404, 'not_found', `id (${id}) is not an uploaded attachment of this user`);
      return createFileResponse(bytes, 'application/octet-stream');
    },
  ),
];
