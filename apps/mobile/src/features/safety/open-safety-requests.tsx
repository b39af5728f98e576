import { isAlertActive, type Alert } from '@business-travel/domain/alerts';
import { isOpenHelpRequest } from '@business-travel/domain/safety';
import { MINUTE_MS, type Instant } from '@business-travel/domain/time';
import { sortBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useCurrentTime, useCurrentUser, useLocalQuery } from '../../services';
import { currentRepliesQuery, safetyRequestsQuery, useOpenHelpRequests, type CurrentReply } from './queries';
import { HelpRequestCard, SafetyRequestCard } from './safety-request-card';

/** An answered request keeps its card for this long, so that the traveller sees that the reply arrived. */
const CONFIRMATION_DURATION_MS = 5 * MINUTE_MS;

function needsAttention(reply: CurrentReply | undefined, now: Instant): boolean {
  if (!reply || reply.delivery === 'unsent' || isOpenHelpRequest(reply)) return true;
  return now - reply.repliedAt < CONFIRMATION_DURATION_MS;
}

/** The safety requests that get a card, the unanswered ones first. */
export function useHighlightedAlerts(): Alert[] {
  const { now } = useCurrentTime();
  const { companyId } = useCurrentUser().account;
  const alerts = useLocalQuery(safetyRequestsQuery).data;
  const replies = useLocalQuery(currentRepliesQuery).data;
  if (!alerts || !replies || companyId === null) return [];
  const openAlerts = alerts.filter(
    (alert) => isAlertActive(alert, now) && needsAttention(replies.get(alert.id), now),
  );
  return sortBy(openAlerts, [({ id }) => replies.has(id)]);
}

export function OpenSafetyRequests(): ReactElement {
  const alerts = useHighlightedAlerts();
  const helpRequests = useOpenHelpRequests().filter(
    ({ alertId }) => !alerts.some(({ id }) => id === alertId),
  );
  return (
    <>
      {alerts.map((alert) => (
        <SafetyRequestCard key={alert.id} alert={alert} />
      ))}
      {helpRequests.map(({ alertId }) => (
        <HelpRequestCard key={alertId} alertId={alertId} />
      ))}
    </>
  );
}
