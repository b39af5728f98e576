import { PushTokenRequestSchema } from '@business-travel/domain/notifications';
import { defineRoute } from '../../http';

/** A session has one token. A token that another account used on the same phone moves to this one. */
export const registerTokenRoute = defineRoute(
  {
    method: 'PUT',
    path: '/push-token',
    summary: "Register the push token of this session's device",
    body: PushTokenRequestSchema,
  },
  ({ context, user, body: { token } }) =>
    context.database.transaction().execute(async (transaction) => {
      const owner = { userId: user.id, sessionTokenHash: user.tokenHash };
      await transaction.deleteFrom('pushTokens').where('sessionTokenHash', '=', user.tokenHash).execute();
      await transaction
        .insertInto('pushTokens')
        .values({ token, ...owner })
        .onConflict((conflict) => conflict.column('token').doUpdateSet(owner))
        .execute();
    }),
);
