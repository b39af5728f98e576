import { randomInt, randomUUID } from 'node:crypto';
import { accountsTable, profilesTable } from '@business-travel/domain/accounts';
import type { Locale } from '@business-travel/domain/locales';
import type { ServerContext } from '../../context';
import type { Database, Transaction } from '../../database';
import { saveRecord } from '../../sync';

export interface User {
  id: string;
  email: string;
  passwordHash: string | null;
}

interface NewUser extends Omit<User, 'id'> {
  displayName: string;
  locale: Locale;
}

/** Without vowels, so that no word appears, and without characters that look alike. */
const ADDRESS_ALPHABET = 'bcdfghjkmnpqrstvwxz23456789';
const ADDRESS_LENGTH = 10;

export function generateForwardingAddress(domain: string): string {
  const characters = Array.from(
    { length: ADDRESS_LENGTH },
    () => ADDRESS_ALPHABET[randomInt(ADDRESS_ALPHABET.length)],
  );
  return `${characters.join('')}@${domain}`;
}

export function findUserByEmail(database: Database, email: string): Promise<User | undefined> {
  return database
    .selectFrom('users')
    .select(['id', 'email', 'passwordHash'])
    .where('email', '=', email)
    .executeTakeFirst();
}

/** The caller must have verified that the person controls `email`. */
export async function createUser(
  { config, adapters }: ServerContext,
  transaction: Transaction,
  { email, passwordHash, displayName, locale }: NewUser,
): Promise<User> {
  const id = randomUUID();
  const now = adapters.clock.now();
  await transaction.insertInto('users').values({ id, email, passwordHash, createdAt: now }).execute();
  await transaction.insertInto('syncCounters').values({ userId: id }).execute();
  await saveRecord(transaction, accountsTable, id, {
    id,
    updatedAt: now,
    companyId: null,
    isManager: false,
    forwardingAddress: generateForwardingAddress(config.FORWARDING_DOMAIN),
  });
  await saveRecord(transaction, profilesTable, id, {
    id,
    updatedAt: now,
    displayName,
    locale,
    passportCountries: [],
    homeAirport: null,
    homeCurrency: 'USD',
    units: 'metric',
    phoneNumber: null,
    isOnboarded: false,
  });
  return { id, email, passwordHash };
}
