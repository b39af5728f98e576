import { Readable } from 'node:stream';
import { HOUR_MS } from '@business-travel/domain/time';
import { createFileResponse, defineRateLimit, defineRoute, type Route } from '../../http';
import { deleteAccount } from './delete-account';
import { generateAccountArchive } from './export-account';

const exportLimit = defineRateLimit({ name: 'account-exports', maxCount: 5, windowMs: HOUR_MS });

export const accountDataRoutes: Route[] = [
  defineRoute(
    { method: 'GET', path: '/account/export', summary: "Download the user's data as a ZIP archive" },
    async ({ context, user }) => {
      await exportLimit.consumeRequest(context, user.id);
      const body = Readable.toWeb(
        Readable.from(generateAccountArchive(context, user.id), { objectMode: false }),
      ) as ReadableStream;
      return createFileResponse(body, 'application/zip');
    },
  ),
  defineRoute(
    { method: 'DELETE', path: '/account', summary: "Delete the user's account and data" },
    ({ context, user }) => deleteAccount(context.database, user),
  ),
];
