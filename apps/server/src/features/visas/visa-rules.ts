import { type Instant } from '@business-travel/domain/time';
import { visaRuleSetsTable, type VisaRule } from '@business-travel/domain/visas';
import { chunk, groupBy, uniq } from 'es-toolkit';
import { isAnyOf, type Database, type Transaction } from '../../database';
import { lockUsers, saveRecords } from '../../sync';

const USER_BATCH_SIZE = 100;
const RULE_BATCH_SIZE = 5000;

/** Delivers the rules of each user's passports to their devices. */
export async function publishVisaRules(
  transaction: Transaction,
  userIds: string[],
  now: Instant,
): Promise<void> {
  await lockUsers(transaction, userIds);
  const profiles = await transaction
    .selectFrom('profiles')
    .select(['userId', 'passportCountries'])
    .where(isAnyOf('userId', userIds))
    .execute();
  const rules = await transaction
    .selectFrom('visaRules')
    .select(['passportCountry', 'destinationCountry', 'requirement', 'maxStayDays', 'checkedAt'])
    .where(isAnyOf('passportCountry', uniq(profiles.flatMap(({ passportCountries }) => passportCountries))))
    .execute();
  const rulesByPassport = groupBy(rules, ({ passportCountry }) => passportCountry);
  const records = profiles.map(({ userId, passportCountries }) => ({
    userId,
    id: userId,
    updatedAt: now,
    cachedAt: now,
    rules: passportCountries.flatMap((country) => rulesByPassport[country] ?? []),
  }));
  await saveRecords(transaction, visaRuleSetsTable, records);
}

export async function publishInBatches(
  database: Database,
  users: { userId: string }[],
  now: Instant,
): Promise<void> {
  for (const userIds of chunk(
    users.map(({ userId }) => userId),
    USER_BATCH_SIZE,
  )) {
    await database.transaction().execute((transaction) => publishVisaRules(transaction, userIds, now));
  }
}

/** Replaces all stored rules at once, then delivers them to every user. */
export async function replaceVisaRules(database: Database, rules: VisaRule[], now: Instant): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    await transaction.deleteFrom('visaRules').execute();
    for (const batch of chunk(rules, RULE_BATCH_SIZE))
      await transaction.insertInto('visaRules').values(batch).execute();
  });
  await publishInBatches(database, await database.selectFrom('profiles').select('userId').execute(), now);
}
