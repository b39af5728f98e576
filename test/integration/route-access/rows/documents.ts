import { PDF_BYTES } from '../../../support/companies';
import { OWN_MANAGER_ONLY, OWNER_ONLY } from '../access-levels';

const MANAGER_ACCESS = { expected: OWN_MANAGER_ONLY, allowedCaller: 'manager' };

function getDocumentPath({ traveller, documentId }) {
  return `company/members/${traveller.userId}/documents/${documentId}`;
}

export default [
  {
    ...MANAGER_ACCESS,
    route: 'GET /company/members/:userId/documents',
    buildRequest: ({ traveller }) => ({ path: `company/members/${traveller.userId}/documents` }),
  },
  {
    ...MANAGER_ACCESS,
    route: 'PUT /company/members/:userId/documents/:id',
    buildRequest: (fixture) => ({
      path: getDocumentPath(fixture),
      searchParams: { title: 'Policy' },
      body: PDF_BYTES,
    }),
  },
  {
    ...MANAGER_ACCESS,
    route: 'DELETE /company/members/:userId/documents/:id',
    buildRequest: (fixture) => ({ path: getDocumentPath(fixture) }),
  },
  {
    route: 'GET /documents/:id/content',
    expected: OWNER_ONLY,
    allowedCaller: 'traveller',
    buildRequest: ({ documentId }) => ({ path: `documents/${documentId}/content` }),
  },
];
