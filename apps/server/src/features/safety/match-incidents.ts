import { DAY_MS } from '@business-travel/domain/time';
import type { ServerContext } from '../../context';
import { runTransaction } from '../../run-transaction';
import { distributeIncident, lockIncident } from './incidents';
import { refreshItineraries } from './itineraries';
import { erasePositionsAfterTrips } from './positions';

/** Adds later arrivals, changed trips and new positions to the open incidents. */
export async function matchOpenIncidents(context: ServerContext): Promise<void> {
  const { database, adapters, logger } = context;
  await refreshItineraries(context);
  const startedAt = adapters.clock.now();
  await erasePositionsAfterTrips(database, startedAt);
  await database
    .deleteFrom('tripPeriods')
    .where('endsAt', '<', startedAt - DAY_MS)
    .execute();

  const incidents = await database
    .selectFrom('incidents')
    .select('id')
    .where((expression) => expression('expiresAt', 'is', null).or('expiresAt', '>', startedAt))
    .orderBy('replyRequestedAt', (order) => order.desc().nullsLast())
    .execute();
  for (const { id } of incidents) {
    await runTransaction(context, async (transaction, now) => {
      const incident = await lockIncident(transaction, id);
      if (incident) await distributeIncident(transaction, incident, { change: 'none' }, now);
    }).catch((error: unknown) => logger.error({ error, incidentId: id }, 'Cannot match an incident'));
  }
}
