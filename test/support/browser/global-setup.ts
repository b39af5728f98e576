import { execFileSync } from 'node:child_process';
import createTemplateDatabase from '../test-databases';
import { PREVIEW_DIRECTORY } from './preview-server';

/** Set `SKIP_PREVIEW_EXPORT=1` to reuse the last export when only tests or the server changed. */
export default function setUpBrowserTests() {
  if (!process.env.SKIP_PREVIEW_EXPORT) {
    execFileSync(
      'npx',
      ['expo', 'export', '--platform', 'web', '--no-minify', '--output-dir', PREVIEW_DIRECTORY],
      {
        cwd: 'dev/preview',
        env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      },
    );
  }
  return createTemplateDatabase();
}
