import { readdirSync, readFileSync } from 'node:fs';
import { isBuiltin } from 'node:module';
import { difference, uniq } from 'es-toolkit';
import { build } from 'esbuild';
import { expect, it } from 'vitest';

const SERVER_WORKSPACES = ['apps/server', ...readdirSync('packages').map((name) => `packages/${name}`)];

/** The packages that the workspace's source imports at run time. */
async function listImportedPackages(workspace) {
  const entryPoints = readdirSync(`${workspace}/src`, { recursive: true })
    .filter((path) => /(?<!\.test|\.d)\.[jt]s$/.test(path))
    .map((path) => `${workspace}/src/${path}`);
  const { metafile } = await build({
    entryPoints,
    format: 'esm',
    metafile: true,
    outdir: 'unused',
    write: false,
  });
  const specifiers = Object.values(metafile.outputs).flatMap(({ imports }) =>
    imports.map(({ path }) => path),
  );
  return uniq(
    specifiers
      .filter((specifier) => !specifier.startsWith('.') && !isBuiltin(specifier))
      .map((specifier) => specifier.match(/^(@[^/]+\/)?[^/]+/)[0]),
  );
}

it.each(SERVER_WORKSPACES)('%s imports only its production dependencies', async (workspace) => {
  const { dependencies } = JSON.parse(readFileSync(`${workspace}/package.json`, 'utf8'));

  expect(difference(await listImportedPackages(workspace), Object.keys(dependencies))).toEqual([]);
});
