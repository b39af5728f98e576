import { hash } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { MAP_FONT_NAME } from '@business-travel/domain/base-map';
import { once } from 'es-toolkit';
import { zipSync } from 'fflate';

type Assets = Record<string, Uint8Array<ArrayBuffer>>;

const STYLES_PACKAGE_PATH = createRequire(import.meta.url).resolve('tileserver-gl-styles/package.json');
const SOURCE_DIRECTORIES = {
  [`glyphs/${MAP_FONT_NAME}`]: path.join(path.dirname(STYLES_PACKAGE_PATH), 'fonts', 'Noto Sans Regular'),
  sprites: fileURLToPath(new URL('sprites', import.meta.url)),
};
/** A fixed local time, so that every server process computes the same checksum. */
const ARCHIVE_MODIFIED_AT = '2020-01-01T12:00';

/** The glyphs and sprites, by their path under `/map`. */
export const loadMapAssets = once(async (): Promise<Assets> => {
  const assets: Assets = {};
  for (const [prefix, directory] of Object.entries(SOURCE_DIRECTORIES)) {
    for (const fileName of (await readdir(directory)).sort()) {
      assets[`${prefix}/${fileName}`] = await readFile(path.join(directory, fileName));
    }
  }
  return assets;
});

export const getAssetArchive = once(async () => {
  const bytes = new Uint8Array(zipSync(await loadMapAssets(), { mtime: ARCHIVE_MODIFIED_AT }));
  return { bytes, file: { sha256: hash('sha256', bytes), sizeBytes: bytes.length } };
});
