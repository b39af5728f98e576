import { HOUR_MS } from '@business-travel/domain/time';
import { segmentsTable } from '@business-travel/domain/trips';
import { canReportWait, WaitReportSchema } from '@business-travel/domain/waits';
import { ApiError, defineRateLimit, defineRoute } from '../../http';
import { findRecord } from '../../sync';
import { refreshWaits } from './refresh-waits';

const reportRateLimit = defineRateLimit({ name: 'wait-report', maxCount: 10, windowMs: HOUR_MS });

/** A second report replaces the traveller's first, so each traveller counts once in the median. */
export const reportWaitRoute = defineRoute(
  {
    method: 'PUT',
    path: '/wait-report',
    summary: 'Report the security wait before a flight',
    body: WaitReportSchema,
  },
  async ({ context, user, body: { segmentId, minutes } }) => {
    const reportedAt = context.adapters.clock.now();
    const segment = await findRecord(context.database, segmentsTable, user.id, segmentId);
    if (!segment?.depAirport || segment.isCancelled) {
      throw new ApiError(404, 'not_found', `segmentId (${segmentId}) is not a confirmed flight of this user`);
    }
    if (!canReportWait(segment.startAt, reportedAt)) {
      throw new ApiError(
        409,
        'outside_report_window',
        `segmentId (${segmentId}) does not depart within 6 hours of now`,
      );
    }
    await reportRateLimit.consumeRequest(context, user.id);
    await context.database
      .insertInto('waitReports')
      .values({ airport: segment.depAirport, userId: user.id, minutes, reportedAt })
      .onConflict((conflict) => conflict.columns(['airport', 'userId']).doUpdateSet({ minutes, reportedAt }))
      .execute();
    await refreshWaits(context, segment.depAirport);
  },
);
