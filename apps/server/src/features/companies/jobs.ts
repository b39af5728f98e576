import * as v from 'valibot';
import { defineJob, defineScheduledJob, URGENT_PRIORITY } from '../../jobs';

export const sendCompanyMailJob = defineJob(
  {
    name: 'send-company-mail',
    priority: URGENT_PRIORITY,
    payloadSchema: v.object({ to: v.string(), subject: v.string(), text: v.string() }),
    maxAttemptCount: 10,
  },
  ({ adapters }, mail) => adapters.mailer.sendMail(mail),
);

export const deleteExpiredGrantsJob = defineScheduledJob(
  { name: 'delete-expired-company-grants', schedule: '23 * * * *' },
  async ({ database, adapters }) => {
    for (const tableName of ['invitations', 'ssoAttempts', 'ssoCodes'] as const) {
      await database.deleteFrom(tableName).where('expiresAt', '<=', adapters.clock.now()).execute();
    }
  },
);
