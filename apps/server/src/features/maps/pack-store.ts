import { hash } from 'node:crypto';
import type { MapFile } from '@business-travel/domain/base-map';
import { listPackFiles } from '@business-travel/domain/maps';
import { DAY_MS, type Instant } from '@business-travel/domain/time';
import { differenceBy } from 'es-toolkit';
import type { ServerContext } from '../../context';
import { isAnyOf } from '../../database';
import { ApiError } from '../../http';
import { enqueueJobs } from '../../jobs';
import type { RegionExtent } from '../../ports/osm-source';
import { deleteBlobJob } from '../attachments';

export type PackContext = Pick<ServerContext, 'database' | 'adapters'>;

interface PackContent {
  id: string;
  files: Record<string, Uint8Array>;
  extent?: RegionExtent;
  /** Omit it to keep the stored value. */
  isImported?: boolean;
}

const PACK_MAX_AGE_MS = 30 * DAY_MS;

function getBlobKey(packId: string, sha256: string): string {
  return `map-packs/${packId}/${sha256}`;
}

export async function readPackFile(
  { adapters }: PackContext,
  packId: string,
  sha256: string,
): Promise<Uint8Array<ArrayBuffer>> {
  const bytes = await adapters.blobStore.readBlob(getBlobKey(packId, sha256));
  if (!bytes) throw new ApiError(404, 'not_found', `packId (${packId}) has no file with sha256 (${sha256})`);
  return bytes;
}

/** Replaces the manifest only after every file is stored, so a failure leaves the previous version intact. */
export async function publishPack(
  { database, adapters }: PackContext,
  { id, files, extent, isImported }: PackContent,
): Promise<void> {
  const storedFiles: Record<string, MapFile> = {};
  for (const [name, bytes] of Object.entries(files)) {
    const sha256 = hash('sha256', bytes);
    await adapters.blobStore.writeBlob(getBlobKey(id, sha256), bytes);
    storedFiles[name] = { sha256, sizeBytes: bytes.length };
  }
  const previousFiles = await database.transaction().execute(async (transaction) => {
    const { manifest, version: previousVersion } = await transaction
      .insertInto('mapPacks')
      .values({ id })
      .onConflict((conflict) => conflict.column('id').doUpdateSet({ preparingUntil: 0 }))
      .returning(['manifest', 'version'])
      .executeTakeFirstOrThrow();
    const version = previousVersion + 1;
    await transaction
      .updateTable('mapPacks')
      .set({
        manifest: JSON.stringify({ id, version, ...extent, files: storedFiles }),
        version,
        isImported,
        refreshAt: adapters.clock.now() + PACK_MAX_AGE_MS,
      })
      .where('id', '=', id)
      .execute();
    return manifest ? listPackFiles(manifest) : [];
  });
  for (const { sha256 } of differenceBy(previousFiles, Object.values(storedFiles), (file) => file.sha256)) {
    await adapters.blobStore.deleteBlob(getBlobKey(id, sha256));
  }
}

/** Records that the source has no data for the pack. */
export async function markPackEmpty({ database, adapters }: PackContext, id: string): Promise<void> {
  await database
    .updateTable('mapPacks')
    .set({ preparingUntil: 0, refreshAt: adapters.clock.now() + PACK_MAX_AGE_MS })
    .where('id', '=', id)
    .execute();
}

/** Deletes the packs that were due for a refresh before `cutoffAt`. Any request since then would have moved `refreshAt`. */
export function deleteUnusedPacks({ database }: PackContext, cutoffAt: Instant): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const rows = await transaction
      .selectFrom('mapPacks')
      .select('manifest')
      .where('isImported', '=', false)
      .where('refreshAt', '<', cutoffAt)
      .where('manifest', 'is not', null)
      .forUpdate()
      .execute();
    const packs = rows.flatMap(({ manifest }) => manifest ?? []);
    const packIds = packs.map(({ id }) => id);
    const deletions = packs.flatMap((pack) =>
      listPackFiles(pack).map(({ sha256 }) => ({ payload: { key: getBlobKey(pack.id, sha256) } })),
    );
    await transaction.updateTable('mapPacks').set({ manifest: null }).where(isAnyOf('id', packIds)).execute();
    await enqueueJobs(transaction, deleteBlobJob, deletions);
  });
}
