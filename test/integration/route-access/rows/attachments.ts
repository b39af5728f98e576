import { hash } from 'node:crypto';
import { attachmentsTable } from '@business-travel/domain/attachments';
import { PDF_BYTES } from '../../../support/companies';
import { OWNER_ONLY } from '../access-levels';

async function uploadAttachment({ server, traveller, trip }) {
  const id = crypto.randomUUID();
  const file = {
    mimeType: 'application/pdf',
    sizeBytes: PDF_BYTES.length,
    sha256: hash('sha256', PDF_BYTES),
  };
  await server.seedRecords(traveller, attachmentsTable, [
    { ...file, id, updatedAt: 1, recordId: trip.id, sortIndex: 0 },
  ]);
  const path = `attachments/${id}/content`;
  await traveller.api.put(path, { body: PDF_BYTES });
  return { path };
}

export default [
  {
    route: 'GET /attachments/:id/content',
    expected: OWNER_ONLY,
    allowedCaller: 'traveller',
    buildRequest: uploadAttachment,
  },
  {
    route: 'PUT /attachments/:id/content',
    expected: OWNER_ONLY,
    allowedCaller: 'traveller',
    buildRequest: async (fixture) => ({ ...(await uploadAttachment(fixture)), body: PDF_BYTES }),
  },
];
