import {
  listDateOrderOptions,
  listProposals,
  parsedImportsTable,
  type DateOrderOption,
  type ParsedImport,
  type Proposal,
} from '@business-travel/domain/imports';
import { segmentsTable, tripsTable, type Trip } from '@business-travel/domain/trips';
import { Q } from '@nozbe/watermelondb';
import { findRecord, listRecords, type LocalDatabase } from '../../database';
import { defineLocalQuery } from '../../services';

export interface Review {
  parsedImport: ParsedImport;
  dateOrderOptions: DateOrderOption[];
  /** Empty until the traveller has chosen one of `dateOrderOptions`. */
  proposals: Proposal[];
  trips: Trip[];
}

export interface Inbox {
  /** The newest import that still needs the traveller. */
  review: Review | null;
  /** All other imports, newest first. */
  otherImports: ParsedImport[];
}

const REVIEW_TABLES = [parsedImportsTable, tripsTable, segmentsTable];
const NEWEST_FIRST = Q.sortBy('receivedAt', Q.desc);

function fetchOpenImports(database: LocalDatabase): Promise<ParsedImport[]> {
  return listRecords(database, parsedImportsTable, Q.where('state', Q.notEq('reviewed')), NEWEST_FIRST);
}

async function fetchReview(
  database: LocalDatabase,
  parsedImport: ParsedImport | null | undefined,
): Promise<Review | null> {
  if (!parsedImport) return null;
  const [trips, segments] = await Promise.all([
    listRecords(database, tripsTable),
    listRecords(database, segmentsTable),
  ]);
  const dateOrderOptions = listDateOrderOptions(parsedImport);
  const proposals = dateOrderOptions.length > 0 ? [] : listProposals(parsedImport, segments);
  return { parsedImport, trips, dateOrderOptions, proposals };
}

export const openImportsQuery = defineLocalQuery([parsedImportsTable], fetchOpenImports);

export const inboxQuery = defineLocalQuery(REVIEW_TABLES, async (database): Promise<Inbox> => {
  const imports = await listRecords(database, parsedImportsTable, NEWEST_FIRST);
  const openImport = imports.find(({ state }) => state !== 'reviewed');
  return {
    review: await fetchReview(database, openImport),
    otherImports: imports.filter((parsedImport) => parsedImport !== openImport),
  };
});

export const reviewQuery = defineLocalQuery(REVIEW_TABLES, async (database, importId: string) =>
  fetchReview(database, await findRecord(database, parsedImportsTable, importId)),
);

export const proposalQuery = defineLocalQuery([parsedImportsTable], async (database, segmentId: string) => {
  const openImports = await fetchOpenImports(database);
  const review = await fetchReview(
    database,
    openImports.find(({ segments }) => segments.some(({ id }) => id === segmentId)),
  );
  const proposal = review?.proposals.find(({ id }) => id === segmentId);
  return review && proposal ? { parsedImport: review.parsedImport, proposal } : null;
});
