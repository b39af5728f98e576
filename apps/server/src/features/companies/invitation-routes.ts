import { InvitationRequestSchema, InvitationSchema } from '@business-travel/domain/companies';
import { DAY_MS } from '@business-travel/domain/time';
import * as v from 'valibot';
import { defineRateLimit, defineRoute, type Route } from '../../http';
import { runTransaction } from '../../run-transaction';
import { deleteInvitation, inviteMember, listInvitations } from './invitations';
import { requireManager } from './managers';
import { getUserLocale } from './members';
import { joinCompany } from './membership';

const invitationLimit = defineRateLimit({ name: 'invitations', maxCount: 500, windowMs: DAY_MS });
const ParamsSchema = v.pick(InvitationSchema, ['id']);
const InvitationListSchema = v.array(InvitationSchema);

export const invitationRoutes: Route[] = [
  defineRoute(
    {
      method: 'GET',
      path: '/company/invitations',
      summary: "List the company's open invitations",
      response: InvitationListSchema,
    },
    ({ context: { database, adapters }, user }) =>
      listInvitations(database, { companyId: requireManager(user).companyId }, adapters.clock.now()),
  ),
  defineRoute(
    {
      method: 'POST',
      path: '/company/invitations',
      summary: 'Invite an address',
      body: InvitationRequestSchema,
    },
    async ({ context, user, body: { email } }) => {
      const { companyId } = requireManager(user);
      await invitationLimit.consumeRequest(context, companyId);
      const locale = await getUserLocale(context.database, user.id);
      await runTransaction(context, (transaction, now) =>
        inviteMember(transaction, { companyId, email, isManager: false, locale }, now),
      );
    },
  ),
  defineRoute(
    {
      method: 'DELETE',
      path: '/company/invitations/:id',
      summary: 'Withdraw an invitation',
      params: ParamsSchema,
    },
    async ({ context: { database, adapters }, user, params }) => {
      await deleteInvitation(
        database,
        params.id,
        { companyId: requireManager(user).companyId },
        adapters.clock.now(),
      );
    },
  ),
  defineRoute(
    {
      method: 'GET',
      path: '/invitations',
      summary: "List the invitations to the user's address",
      response: InvitationListSchema,
    },
    ({ context: { database, adapters }, user }) =>
      listInvitations(database, { userId: user.id }, adapters.clock.now()),
  ),
  defineRoute(
    {
      method: 'POST',
      path: '/invitations/:id/accept',
      summary: 'Join the inviting company',
      params: ParamsSchema,
    },
    ({ context, user, params }) =>
      runTransaction(context, async (transaction, now) => {
        const { companyId, isManager } = await deleteInvitation(
          transaction,
          params.id,
          { userId: user.id },
          now,
        );
        await joinCompany(transaction, { companyId, userId: user.id, isManager }, now);
      }),
  ),
  defineRoute(
    { method: 'DELETE', path: '/invitations/:id', summary: 'Decline an invitation', params: ParamsSchema },
    async ({ context: { database, adapters }, user, params }) => {
      await deleteInvitation(database, params.id, { userId: user.id }, adapters.clock.now());
    },
  ),
];
