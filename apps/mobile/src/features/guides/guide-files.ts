import {
  GuideSchema,
  GuideStatusSchema,
  listSearchablePlaces,
  selectGuide,
  type Guide,
  type GuideState,
} from '@business-travel/domain/guides';
import type { City } from '@business-travel/domain/places';
import { DAY_MS, type Instant } from '@business-travel/domain/time';
import { findBundledGuide } from '@business-travel/reference-data/guides';
import { orderBy } from 'es-toolkit';
import * as v from 'valibot';
import { assertFreeSpace, getAccountPath, notifyFilesChanged } from '../../files';
import type { FileEntry } from '../../ports/file-store';
import type { AccountServices } from '../../services';
import { saveListedPlaces } from '../maps';

/** The file name holds these fields, so listing the guides reads no file. */
export interface StoredGuide extends FileEntry {
  cityKey: string;
  locale: string;
  fetchedAt: Instant;
}

const MAX_AGE_MS = 7 * DAY_MS;
const FILE_NAME_PATTERN = /^(.+)_(.+)_(\d+)\.json$/;
const GuideFileSchema = v.pipe(v.string(), v.parseJson(), GuideSchema);

export function getCityKey({ countryCode, lat, lng }: City): string {
  return [countryCode, lat.toFixed(2), lng.toFixed(2)].join('_');
}

export function getGuidePath(account: AccountServices, ...fileName: string[]): string {
  return getAccountPath(account, 'guides', ...fileName);
}

/** The newest guide is first. */
export function parseGuideFiles(files: FileEntry[]): StoredGuide[] {
  const guides = files.flatMap((file) => {
    const [, cityKey, locale, fetchedAt] = FILE_NAME_PATTERN.exec(file.name) ?? [];
    return cityKey && locale ? { ...file, cityKey, locale, fetchedAt: Number(fetchedAt) } : [];
  });
  return orderBy(guides, ['fetchedAt'], ['desc']);
}

export async function listStoredGuides(account: AccountServices): Promise<StoredGuide[]> {
  return parseGuideFiles(await account.adapters.fileStore.listFiles(getGuidePath(account)));
}

export async function readGuide(account: AccountServices, fileName: string): Promise<Guide> {
  const bytes = await account.adapters.fileStore.readBytes(getGuidePath(account, fileName));
  return v.parse(GuideFileSchema, new TextDecoder().decode(bytes));
}

function indexPlaces({ database }: AccountServices, cityKey: string, guide: Guide | null): Promise<void> {
  return saveListedPlaces(database, `guide:${cityKey}`, listSearchablePlaces(guide));
}

async function deleteFiles(account: AccountServices, files: FileEntry[]): Promise<void> {
  for (const { name } of files) await account.adapters.fileStore.deleteFile(getGuidePath(account, name));
  notifyFilesChanged();
}

export async function deleteGuides(account: AccountServices, guides: StoredGuide[]): Promise<void> {
  for (const { cityKey } of guides) await indexPlaces(account, cityKey, null);
  await deleteFiles(account, guides);
}

/** The file gets `fileName` only when it is complete. */
async function writeGuide(account: AccountServices, fileName: string, guide: Guide): Promise<void> {
  const { fileStore } = account.adapters;
  const bytes = new TextEncoder().encode(JSON.stringify(guide));
  await assertFreeSpace(account, bytes.length);
  const partialPath = getGuidePath(account, `${account.database.generateId()}.partial`);
  await fileStore.writeBytes(partialPath, bytes);
  await fileStore.moveFile(partialPath, getGuidePath(account, fileName));
}

/** Stores the backend's guide to `city`, unless the phone has a recent one for the current locale. */
export async function downloadGuide(account: AccountServices, city: City): Promise<GuideState> {
  const cityKey = getCityKey(city);
  const locale = account.i18n.language;
  const now = account.adapters.clock.now();
  const storedGuides = (await listStoredGuides(account)).filter((stored) => stored.cityKey === cityKey);
  if (storedGuides.some((stored) => stored.locale === locale && now - stored.fetchedAt < MAX_AGE_MS))
    return 'ready';

  const bundledGuide = findBundledGuide(city);
  if (bundledGuide && storedGuides.length === 0) await indexPlaces(account, cityKey, bundledGuide);
  const { state, guide } = await account.api.requestJson('guides', GuideStatusSchema, {
    searchParams: { name: city.name, lat: city.lat, lng: city.lng, locale },
  });
  if (guide && !account.closeSignal.aborted) {
    await writeGuide(account, `${cityKey}_${locale}_${now}.json`, guide);
    await deleteFiles(account, storedGuides);
    await indexPlaces(account, cityKey, selectGuide(bundledGuide, guide));
  }
  return state;
}
