import { DAY_MS } from '@business-travel/domain/time';
import { defineScheduledJob } from '../../jobs';
import { publishInBatches } from './visa-rules';

/** Well inside the phone's 30-day cache lifetime, so only a phone that stays offline reaches it. */
const RENEWAL_AGE_MS = 7 * DAY_MS;

export const renewVisaRulesJob = defineScheduledJob(
  { name: 'renew-visa-rules', schedule: '40 3 * * *' },
  async ({ database, adapters }) => {
    const now = adapters.clock.now();
    const users = await database
      .selectFrom('visaRuleSets')
      .select('userId')
      .where('cachedAt', '<', now - RENEWAL_AGE_MS)
      .execute();
    await publishInBatches(database, users, now);
  },
);
