import {
  DocumentUploadSchema,
  MAX_DOCUMENT_BYTES,
  PDF_MIME_TYPE,
  TravelDocumentSchema,
} from '@business-travel/domain/documents';
import { IdSchema } from '@business-travel/domain/records';
import * as v from 'valibot';
import { ApiError, createFileResponse, defineRoute, type Route } from '../../http';
import { runTransaction } from '../../run-transaction';
import { requireManager } from '../companies';
import { readDocumentContent } from './document-content';
import { listMemberDocuments, publishDocument, withdrawDocument } from './documents';

const DOCUMENT_RESOURCE = {
  path: '/company/members/:userId/documents/:id',
  params: v.object({ userId: IdSchema, id: IdSchema }),
};

export const documentRoutes: Route[] = [
  defineRoute(
    {
      method: 'GET',
      path: '/company/members/:userId/documents',
      summary: "List a member's documents",
      params: v.object({ userId: IdSchema }),
      response: v.array(TravelDocumentSchema),
    },
    ({ context, user, params }) =>
      listMemberDocuments(context.database, requireManager(user).companyId, params.userId),
  ),
  defineRoute(
    {
      ...DOCUMENT_RESOURCE,
      method: 'PUT',
      summary: 'Publish the PDF in the body to a member',
      query: DocumentUploadSchema,
      maxBodyBytes: MAX_DOCUMENT_BYTES,
    },
    async ({ context, user, params, query, request }) => {
      const { companyId } = requireManager(user);
      await publishDocument(
        context,
        { ...query, ...params, companyId },
        new Uint8Array(await request.arrayBuffer()),
      );
    },
  ),
  defineRoute(
    { ...DOCUMENT_RESOURCE, method: 'DELETE', summary: 'Withdraw a document' },
    ({ context, user, params }) => {
      const { companyId } = requireManager(user);
      return runTransaction(context, (transaction) =>
        withdrawDocument(transaction, { ...params, companyId }),
      );
    },
  ),
  defineRoute(
    {
      method: 'GET',
      path: '/documents/:id/content',
      summary: "Download one of the user's documents",
      params: v.object({ id: IdSchema }),
    },
    async ({ context, user, params: { id } }) => {
      const bytes = await readDocumentContent(context, user.id, id);
      if (!bytes) throw new ApiError(404, 'not_found', `id (${id}) is not a document of this user`);
      return createFileResponse(bytes, PDF_MIME_TYPE);
    },
  ),
];
