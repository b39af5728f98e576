import {
  createPage,
  PAGE_SIZE,
  type Member,
  type MemberTrip,
  type Page,
  type PageQuery,
} from '@business-travel/domain/companies';
import type { Locale } from '@business-travel/domain/locales';
import { normalizeTypedText } from '@business-travel/domain/text';
import { type Instant } from '@business-travel/domain/time';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../database';
import { ApiError } from '../../http';
import { getEarliestEndDate } from '../trips';

/** A subquery with one `Member` row for each member of the company. */
export function selectMembers(companyId: string): RawBuilder<Member> {
  return sql`(
    select accounts.user_id, display_name, email, phone_number, is_manager
    from accounts
    join profiles using (user_id)
    join users on users.id = accounts.user_id
    where company_id = ${companyId})`;
}

/** True when every word of `search` occurs in one of `columns`, whatever its case and accents. */
export function matchesSearch(columns: string[], search: string): RawBuilder<boolean> {
  const text = sql`lower(unaccent(concat_ws(' ', ${sql.join(columns.map((column) => sql.ref(column)))})))`;
  const terms = normalizeTypedText(search)
    .split(/[\s,]+/)
    .filter(Boolean);
  const conditions = terms.map((term) => sql`strpos(${text}, lower(unaccent(${term}))) > 0`);
  return sql`(${sql.join([sql`true`, ...conditions], sql` and `)})`;
}

export async function listMembers(
  database: Database,
  companyId: string,
  { search, offset }: PageQuery,
): Promise<Page<Member>> {
  const { rows } = await sql<Member>`
    select * from ${selectMembers(companyId)} as members
    where ${matchesSearch(['displayName', 'email'], search)}
    order by is_manager desc, display_name, user_id
    limit ${PAGE_SIZE} offset ${offset}`.execute(database);
  return createPage(rows, offset);
}

/** Throws the same 404 for an unknown user and for a member of another company. */
export async function getMember(database: Database, companyId: string, userId: string): Promise<Member> {
  const { rows } = await sql<Member>`
    select * from ${selectMembers(companyId)} as members where user_id = ${userId}`.execute(database);
  if (!rows[0]) throw new ApiError(404, 'not_found', `userId (${userId}) is not a member of this company`);
  return rows[0];
}

export async function getUserLocale(database: Database, userId: string): Promise<Locale> {
  const { locale } = await database
    .selectFrom('profiles')
    .select('locale')
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow();
  return locale;
}

/** The current and upcoming trips. */
export function listMemberTrips(database: Database, userId: string, now: Instant): Promise<MemberTrip[]> {
  return database
    .selectFrom('trips')
    .select(['id as tripId', 'destinationCity', 'destinationCountry', 'startDate', 'endDate'])
    .where('userId', '=', userId)
    .where('endDate', '>=', getEarliestEndDate(now))
    .orderBy('startDate')
    .limit(PAGE_SIZE)
    .execute();
}
