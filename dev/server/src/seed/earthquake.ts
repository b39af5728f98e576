import { randomUUID } from 'node:crypto';
import type { Coordinates } from '@business-travel/domain/places';
import type { ReplyState } from '@business-travel/domain/safety';
import { addDays, MINUTE_MS } from '@business-travel/domain/time';
import type { ServerContext } from '@business-travel/server/src/context';
import { type Manager } from '@business-travel/server/src/features/companies';
import { issueIncident, recordReply, savePosition } from '@business-travel/server/src/features/safety';
import { runTransaction } from '@business-travel/server/src/run-transaction';
import { deburr } from 'es-toolkit';
import { buildIncidentRequest } from '../builders/incidents';
import { buildTrip } from '../builders/trips';
import { seedLocationConsent, seedMember } from './companies';
import type { DemoData } from './demo-data';
import { seedTripPlans } from './trips';

interface Colleague {
  displayName: string;
  cityName: string;
  reply?: { state: ReplyState; note: string | null };
  position?: Coordinates;
}

const SAFE_REPLY = { state: 'safe', note: null } as const;
const COLLEAGUES: Colleague[] = [
  {
    displayName: 'Priya Nair',
    cityName: 'Yokohama',
    reply: { state: 'help', note: 'Hotel evacuated. Not hurt, but I need a room tonight.' },
    position: { lat: 35.4337, lng: 139.648 },
  },
  { displayName: 'Jonas Weber', cityName: 'Narita' },
  { displayName: 'Chloé Martin', cityName: 'Tokyo', reply: SAFE_REPLY },
  { displayName: 'Daniel Okafor', cityName: 'Tokyo', reply: SAFE_REPLY },
  { displayName: 'Mei Lin', cityName: 'Singapore' },
];

/** A context whose clock is `minuteCount` minutes behind. */
export function backdateContext(context: ServerContext, minuteCount: number): ServerContext {
  const clock = { now: () => context.adapters.clock.now() - minuteCount * MINUTE_MS };
  return { ...context, adapters: { ...context.adapters, clock } };
}

async function seedColleague(
  context: ServerContext,
  demo: DemoData,
  companyId: string,
  colleague: Colleague,
): Promise<string> {
  const { displayName, cityName, position } = colleague;
  const email = `${deburr(displayName).toLowerCase().replace(' ', '.')}@${demo.domain}`;
  const member = await seedMember(context, companyId, { displayName, email, phoneNumber: '+44 7700 900456' });
  const trip = buildTrip({ cityName, startDate: addDays(demo.today, -2), endDate: addDays(demo.today, 5) });
  await seedTripPlans(context, member, [{ trip, segments: [] }]);
  if (position) {
    await seedLocationConsent(context, member, true);
    await savePosition(backdateContext(context, 3), member.userId, position, 'periodic');
  }
  return member.userId;
}

/** Colleagues in Asia, and an alert from over two hours ago with each kind of reply. */
export async function seedEarthquake(
  context: ServerContext,
  demo: DemoData,
  manager: Manager,
): Promise<void> {
  const { companyId } = manager;
  const travellers = await Promise.all(
    COLLEAGUES.map(async (colleague) => ({
      ...colleague,
      travellerId: await seedColleague(context, demo, companyId, colleague),
    })),
  );
  const alertId = randomUUID();
  await issueIncident(backdateContext(context, 130), manager, { ...buildIncidentRequest(), id: alertId });
  for (const { travellerId, reply } of travellers) {
    if (!reply) continue;
    await runTransaction(backdateContext(context, 3), (transaction, now) =>
      recordReply(
        transaction,
        { companyId, travellerId, managerId: null },
        { ...reply, id: randomUUID(), alertId, repliedAt: now },
        now,
      ),
    );
  }
}
