import { accountsTable } from '@business-travel/domain/accounts';
import { MAX_IMPORT_BYTES, parsedImportsTable } from '@business-travel/domain/imports';
import { IdSchema } from '@business-travel/domain/records';
import { DAY_MS } from '@business-travel/domain/time';
import * as v from 'valibot';
import { ApiError, defineRateLimit, defineRoute, type Route } from '../../http';
import { findRecord, lockUsers, saveRecord } from '../../sync';
import { generateForwardingAddress } from '../accounts';
import { findImportFile } from './import-files';
import { storeImportFile } from './store-import-file';

const uploadLimit = defineRateLimit({ name: 'import-upload', maxCount: 100, windowMs: DAY_MS });

export const importRoutes: Route[] = [
  defineRoute(
    {
      method: 'PUT',
      path: '/imports/:id/file',
      summary: 'Upload the file of a synced import; a repeated upload changes nothing',
      params: v.object({ id: IdSchema }),
      maxBodyBytes: MAX_IMPORT_BYTES,
    },
    async ({ context, user, params: { id }, request }) => {
      const parsedImport = await findRecord(context.database, parsedImportsTable, user.id, id);
      if (parsedImport?.source !== 'file') {
        throw new ApiError(404, 'not_found', `id (${id}) is not a file import of this user`);
      }
      const bytes = new Uint8Array(await request.arrayBuffer());
      if (await findImportFile(context, user.id, id)) return;
      await uploadLimit.consumeRequest(context, user.id);
      const file = { userId: user.id, id, storedAt: context.adapters.clock.now(), holdReason: null };
      await storeImportFile(context, file, bytes);
    },
  ),
  defineRoute(
    { method: 'POST', path: '/forwarding-address', summary: 'Replace the forwarding address' },
    ({ context: { database, config, adapters }, user }) =>
      database.transaction().execute(async (transaction) => {
        await lockUsers(transaction, [user.id]);
        const account = await findRecord(transaction, accountsTable, user.id, user.id);
        if (!account) throw new ApiError(404, 'not_found', `user (${user.id}) has no account`);
        await saveRecord(transaction, accountsTable, user.id, {
          ...account,
          forwardingAddress: generateForwardingAddress(config.FORWARDING_DOMAIN),
          updatedAt: adapters.clock.now(),
        });
      }),
  ),
];
