import { InvitationSchema, membershipsTable } from '@business-travel/domain/companies';
import * as v from 'valibot';
import { countRecords, defineLocalValue, listRecords, localValuesTable } from '../../database';
import { defineLocalQuery, type AccountServices } from '../../services';

export const invitations = defineLocalValue('invitations', v.array(InvitationSchema), []);
export const invitationsQuery = defineLocalQuery([localValuesTable], (database) =>
  invitations.readValue(database),
);

/** Null for a user without a company. */
export const membershipQuery = defineLocalQuery([membershipsTable], async (database) => {
  const [membership = null] = await listRecords(database, membershipsTable);
  return membership;
});

/** An invitation belongs to an address and can precede the account, so it is not a synced record. */
export async function refreshInvitations({ api, database }: AccountServices): Promise<void> {
  const isMember = (await countRecords(database, membershipsTable)) > 0;
  await invitations.writeValue(
    database,
    isMember ? [] : await api.requestJson('invitations', v.array(InvitationSchema)),
  );
}
