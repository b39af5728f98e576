import { buildParsedImport } from '@business-travel/dev-server/src/builders/imports';
import { parsedImportsTable } from '@business-travel/domain/imports';
import { OWNER_ONLY, SIGNED_IN } from '../access-levels';

export default [
  { route: 'POST /forwarding-address', expected: SIGNED_IN },
  {
    route: 'PUT /imports/:id/file',
    expected: OWNER_ONLY,
    allowedCaller: 'traveller',
    async buildRequest({ server, traveller }) {
      const fileImport = buildParsedImport([], { source: 'file', state: 'pending' });
      await server.seedRecords(traveller, parsedImportsTable, [fileImport]);
      return { path: `imports/${fileImport.id}/file`, body: 'Flight LH 401' };
    },
  },
];
