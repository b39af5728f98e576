import { hash } from 'node:crypto';
import type { MapFile } from '@business-travel/domain/base-map';
import { listPackFiles } from '@business-travel/domain/maps';
import { DAY_MS } from '@business-travel/domain/time';
import { differenceBy } from 'es-toolkit';
import type { ServerContext } from '../../context';
import { ApiError } from '../../http';
import type { RegionExtent } from '../../ports/osm-source';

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
    const { manifest } = await transaction
      .insertInto('mapPacks')
      .values({ id })
      .onConflict((conflict) => conflict.column('id').doUpdateSet({ preparingUntil: 0 }))
      .returning('manifest')
      .executeTakeFirstOrThrow();
    const version = (manifest?.version ?? 0) + 1;
    await transaction
      .updateTable('mapPacks')
      .set({
        manifest: JSON.stringify({ id, version, ...extent, files: storedFiles }),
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
