import { seedDemoData } from '@business-travel/dev-server/src/seed';
import { expect } from './fixtures';

function listTravellerPaths({ plans: { montevideo } }) {
  const tripId = montevideo.trip.id;
  return [
    ...[
      '/',
      '/alerts',
      '/documents',
      '/settings',
      '/import',
      '/add-trip',
      '/edit-profile',
      '/help',
      '/location-sharing',
    ],
    ...['', '/documents', '/expenses', '/journal', '/guide'].map((tab) => `/trips/${tripId}${tab}`),
    ...['/weather', '/visas', '/add-segment'].map((path) => `${path}?tripId=${tripId}`),
    ...[montevideo.segments[1], montevideo.segments.at(-1)].map(({ id }) => `/segments/${id}`),
  ];
}

/** Opens each main screen with the demo data, and returns what `listFindings(page)` reports, prefixed by the path. */
export async function inspectMainScreens(
  { server, openPhone },
  { locale = 'en', ...phoneOptions },
  listFindings,
) {
  const demo = await seedDemoData(server.context, `${crypto.randomUUID()}.example.com`, locale);
  const findings = [];
  for (const [user, paths] of [
    [demo.traveller, listTravellerPaths(demo)],
    [demo.manager, ['/', '/team']],
  ]) {
    const { page } = await openPhone(user, { ...phoneOptions, path: 'about:blank' });
    for (const path of paths) {
      await page.goto(path);
      await page.getByRole('button').first().waitFor();
      await expect(page.getByLabel(/^(Loading|読み込み中)$/).filter({ visible: true })).toHaveCount(0);
      findings.push(...(await listFindings(page)).map((finding) => `${path}: ${finding}`));
    }
    await page.close();
  }
  return findings;
}
