import { hash, randomUUID } from 'node:crypto';
import { isAlertActive, type FeedName } from '@business-travel/domain/alerts';
import { uniqBy } from 'es-toolkit';
import type { ServerContext } from '../../context';
import { acquireAdvisoryLock, isAnyOf } from '../../database';
import type { FeedAlert } from '../../ports/alert-feed';
import { runTransaction } from '../../run-transaction';
import { expireIncident, saveIncident } from '../safety';
import { FEED_POLICIES } from './feed-policies';

interface FeedImport {
  feedName: FeedName;
  /** The backlog of a newly configured feed is not news, so it sends push messages only for safety requests. */
  isFirstImport: boolean;
}

function importAlert(
  context: ServerContext,
  { feedName, isFirstImport }: FeedImport,
  alert: FeedAlert,
): Promise<void> {
  const { key, replacedKeys, ...content } = alert;
  const contentHash = hash('sha256', JSON.stringify([key, content]));
  return runTransaction(context, async (transaction, now) => {
    // A slow poll can overlap the next one.
    await acquireAdvisoryLock(transaction, `feed:${feedName}`);
    const items = await transaction
      .selectFrom('feedItems')
      .selectAll()
      .where('feedName', '=', feedName)
      .where(isAnyOf('key', [key, ...replacedKeys]))
      .execute();
    const stored = items.find((item) => item.key === key) ?? items[0];
    if (stored?.contentHash === contentHash) return;

    const id = stored?.incidentId ?? randomUUID();
    const draft = { ...content, id, issuerCompanyId: null, lookaheadMs: FEED_POLICIES[feedName].lookaheadMs };
    await saveIncident(transaction, draft, { isSilent: isFirstImport && !alert.needsSafetyReply }, now);
    await transaction
      .insertInto('feedItems')
      .values({ incidentId: id, feedName, key, contentHash })
      .onConflict((conflict) => conflict.column('incidentId').doUpdateSet({ key, contentHash }))
      .execute();
  });
}

/** Creates or revises an incident for each alert in force. Returns the errors of those that could not be stored. */
export async function importAlerts(
  context: ServerContext,
  feedImport: FeedImport,
  alerts: FeedAlert[],
): Promise<unknown[]> {
  const errors: unknown[] = [];
  const currentKeys = new Set(alerts.map(({ key }) => key));
  for (const alert of uniqBy(alerts, ({ key }) => key)) {
    if (!isAlertActive(alert, context.adapters.clock.now())) continue;
    // A message that the feed still lists keeps its own incident.
    const replacedKeys = alert.replacedKeys.filter((key) => !currentKeys.has(key));
    await importAlert(context, feedImport, { ...alert, replacedKeys }).catch((error: unknown) =>
      errors.push(error),
    );
  }
  return errors;
}

/** Ends the feed's incidents that are not among `alerts`, which must be a complete result. */
export async function expireOmittedAlerts(
  context: ServerContext,
  feedName: FeedName,
  alerts: FeedAlert[],
): Promise<void> {
  const currentKeys = alerts.map(({ key }) => key);
  const omittedItems = await context.database
    .selectFrom('feedItems')
    .select('incidentId')
    .where('feedName', '=', feedName)
    .where('contentHash', 'is not', null)
    .where((expression) => expression.not(isAnyOf('key', currentKeys)))
    .execute();
  for (const { incidentId } of omittedItems) {
    await runTransaction(context, async (transaction, now) => {
      await expireIncident(transaction, incidentId, now);
      await transaction
        .updateTable('feedItems')
        .set({ contentHash: null })
        .where('incidentId', '=', incidentId)
        .execute();
    });
  }
}
