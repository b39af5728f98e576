import type { Locale } from '@business-travel/domain/locales';
import { getDateInZone } from '@business-travel/domain/time';
import type { ServerContext } from '@business-travel/server/src/context';
import type { DemoData } from './demo-data';
import { seedExpenseData } from './expense-data';
import { seedImportData } from './import-data';
import { seedSafetyData } from './safety-data';
import { seedTravelDayData } from './travel-day-data';
import { buildDemoPlans, seedTripPlans } from './trips';
import { seedUser } from './users';

/** Creates `traveller@<domain>` and `manager@<domain>` with data for every feature, dated from today. */
export async function seedDemoData(
  context: ServerContext,
  domain: string,
  locale: Locale = 'en',
): Promise<DemoData> {
  const today = getDateInZone(context.adapters.clock.now(), 'America/Montevideo');
  const profile = { locale, homeAirport: 'MAD', homeCurrency: 'EUR', passportCountries: ['ES'] };
  const demo = {
    domain,
    today,
    traveller: await seedUser(context, {
      ...profile,
      email: `traveller@${domain}`,
      displayName: 'Alex Morgan',
      phoneNumber: '+44 7700 900123',
    }),
    manager: await seedUser(context, { ...profile, email: `manager@${domain}`, displayName: 'Sam Rivera' }),
    plans: buildDemoPlans(today),
  };
  await seedTripPlans(context, demo.traveller, Object.values(demo.plans));
  await seedImportData(context, demo);
  await seedTravelDayData(context, demo);
  await seedSafetyData(context, demo);
  await seedExpenseData(context, demo);
  return demo;
}
