import {
  CompanyUpdateSchema,
  createPageSchema,
  MemberDetailsSchema,
  MemberSchema,
  PageQuerySchema,
} from '@business-travel/domain/companies';
import * as v from 'valibot';
import { defineRoute, type Route } from '../../http';
import { runTransaction } from '../../run-transaction';
import { requireManager } from './managers';
import { getMember, listMembers, listMemberTrips } from './members';
import { leaveCompany, removeMember, setMemberRole, setTravelDeskPhone } from './membership';

const MEMBER_RESOURCE = { path: '/company/members/:userId', params: v.pick(MemberSchema, ['userId']) };

export const memberRoutes: Route[] = [
  defineRoute(
    {
      method: 'PATCH',
      path: '/company',
      summary: "Set the travel desk's phone number",
      body: CompanyUpdateSchema,
    },
    ({ context, user, body }) => {
      const { companyId } = requireManager(user);
      return runTransaction(context, (transaction, now) =>
        setTravelDeskPhone(transaction, companyId, body.travelDeskPhone, now),
      );
    },
  ),
  defineRoute(
    {
      method: 'GET',
      path: '/company/members',
      summary: "List the company's members",
      query: PageQuerySchema,
      response: createPageSchema(MemberSchema),
    },
    ({ context, user, query }) => listMembers(context.database, requireManager(user).companyId, query),
  ),
  defineRoute(
    {
      ...MEMBER_RESOURCE,
      method: 'GET',
      summary: 'Get a member with their trip dates and destinations',
      response: MemberDetailsSchema,
    },
    async ({ context: { database, adapters }, user, params: { userId } }) => ({
      ...(await getMember(database, requireManager(user).companyId, userId)),
      trips: await listMemberTrips(database, userId, adapters.clock.now()),
    }),
  ),
  defineRoute(
    {
      ...MEMBER_RESOURCE,
      method: 'PATCH',
      summary: "Set a member's role",
      body: v.pick(MemberSchema, ['isManager']),
    },
    ({ context, user, params, body }) => {
      const { companyId } = requireManager(user);
      return runTransaction(context, (transaction, now) =>
        setMemberRole(transaction, { ...params, ...body, companyId }, now),
      );
    },
  ),
  defineRoute(
    { ...MEMBER_RESOURCE, method: 'DELETE', summary: 'Remove a member' },
    ({ context, user, params }) => {
      const { companyId } = requireManager(user);
      return runTransaction(context, (transaction, now) =>
        removeMember(transaction, { ...params, companyId }, now),
      );
    },
  ),
  defineRoute({ method: 'DELETE', path: '/membership', summary: 'Leave the company' }, ({ context, user }) =>
    runTransaction(context, (transaction, now) => leaveCompany(transaction, user.id, now)),
  ),
];
