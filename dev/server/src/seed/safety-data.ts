import { randomUUID } from 'node:crypto';
import { FEED_NAMES } from '@business-travel/domain/alerts';
import type { ServerContext } from '@business-travel/server/src/context';
import { pollFeed } from '@business-travel/server/src/features/alert-feeds';
import type { Manager } from '@business-travel/server/src/features/companies';
import { publishDocument } from '@business-travel/server/src/features/documents';
import { issueIncident } from '@business-travel/server/src/features/safety';
import { buildDocumentPdf } from '../builders/documents';
import { buildCircleArea, buildIncidentRequest } from '../builders/incidents';
import { seedCompany, seedMembership } from './companies';
import type { DemoData } from './demo-data';
import { backdateContext, seedEarthquake } from './earthquake';

async function seedDocuments(
  context: ServerContext,
  { traveller, plans }: DemoData,
  companyId: string,
): Promise<void> {
  const tripId = plans.montevideo.trip.id;
  const documents = [
    {
      title: 'Itinerary and e-ticket',
      tripId,
      lines: ['Alex Morgan, booking X7Q2LM', 'IB 161 Madrid to Montevideo', 'IB 162 Montevideo to Madrid'],
    },
    {
      title: 'Insurance certificate',
      tripId,
      lines: ['Insured person: Alex Morgan', 'Cover: medical care, repatriation and baggage'],
    },
    {
      title: 'Travel policy',
      lines: ['Book economy class for flights under six hours.', 'Submit expenses within 30 days.'],
    },
  ];
  for (const { lines, ...fields } of documents) {
    const upload = { ...fields, companyId, userId: traveller.userId, id: randomUUID() };
    await publishDocument(context, upload, await buildDocumentPdf(fields.title, lines));
  }
}

async function seedTravellerAlerts(context: ServerContext, manager: Manager): Promise<void> {
  const strike = buildIncidentRequest({
    cityName: 'Montevideo',
    area: buildCircleArea('Montevideo', 50_000),
    severity: 'warning',
    title: 'Transit strike tomorrow',
    body: 'Buses and most taxis stop from 06:00 to 14:00. Ask your hotel to book a car, and allow an extra hour to the airport.',
  });
  const heat = buildIncidentRequest({
    cityName: 'Montevideo',
    area: { type: 'countries', countryCodes: ['UY'] },
    areaName: 'Uruguay',
    kind: 'weather',
    severity: 'info',
    title: 'Heat wave this week',
    body: 'Afternoons reach 36 °C. Carry water, and plan site visits for the morning.',
  });
  await issueIncident(backdateContext(context, 600), manager, { ...heat, id: randomUUID() });
  await issueIncident(backdateContext(context, 45), manager, { ...strike, id: randomUUID() });
}

export async function seedSafetyData(context: ServerContext, demo: DemoData): Promise<void> {
  const companyId = await seedCompany(context, demo.manager);
  const manager = { id: demo.manager.userId, companyId };
  await seedMembership(context, companyId, demo.traveller);
  await seedDocuments(context, demo, companyId);
  await seedTravellerAlerts(context, manager);
  await seedEarthquake(context, demo, manager);
  await pollFakeFeeds(context);
}

/** Until its first poll, a feed shows as failing. */
export async function pollFakeFeeds(context: ServerContext): Promise<void> {
  for (const feedName of FEED_NAMES) await pollFeed(context, feedName);
}
