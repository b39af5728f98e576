import { spawnSync } from 'node:child_process';
import path from 'node:path';

const [outputDirectory, ...playwrightArguments] = process.argv.slice(2);
if (!outputDirectory) {
  console.error(
    'Usage: npm run capture-screenshots -- OUTPUT_DIRECTORY [--grep TITLE] [--project light|dark|large|de|ja|ar]',
  );
  process.exit(1);
}

const { status } = spawnSync('npx', ['playwright', 'test', 'test/screenshots', ...playwrightArguments], {
  stdio: 'inherit',
  env: { ...process.env, SCREENSHOT_DIRECTORY: path.resolve(outputDirectory) },
});
process.exit(status ?? 1);
