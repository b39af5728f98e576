import {
  listProposals,
  parsedImportsTable,
  type ParsedImport,
  type Proposal,
} from '@business-travel/domain/imports';
import { segmentsTable, tripsTable, type Trip } from '@business-travel/domain/trips';
import { Q } from '@nozbe/watermelondb';
import { listRecords, type LocalDatabase } from '../../database';
import { defineLocalQuery } from '../../services';

export interface Review {
  parsedImport: ParsedImport;
  proposals: Proposal[];
  trips: Trip[];
}

/** The imports that still need the traveller, newest first. */
function fetchOpenImports(database: LocalDatabase): Promise<ParsedImport[]> {
  return listRecords(
    database,
    parsedImportsTable,
    Q.where('state', Q.notEq('reviewed')),
    Q.sortBy('receivedAt', Q.desc),
  );
}

async function fetchReviews(database: LocalDatabase): Promise<Review[]> {
  const [openImports, trips, segments] = await Promise.all([
    fetchOpenImports(database),
    listRecords(database, tripsTable),
    listRecords(database, segmentsTable),
  ]);
  return openImports.map((parsedImport) => ({
    parsedImport,
    trips,
    proposals: listProposals(parsedImport, segments),
  }));
}

export const openImportsQuery = defineLocalQuery([parsedImportsTable], fetchOpenImports);
export const reviewsQuery = defineLocalQuery([parsedImportsTable, tripsTable, segmentsTable], fetchReviews);

export const proposalQuery = defineLocalQuery([parsedImportsTable], async (database, segmentId: string) => {
  const entries = (await fetchReviews(database)).flatMap(({ parsedImport, proposals }) =>
    proposals.map((proposal) => ({ parsedImport, proposal })),
  );
  return entries.find(({ proposal }) => proposal.id === segmentId) ?? null;
});
