import { rotateEpoch } from '../sync';
import { runCommand } from './run-command';
import { runWithDatabase } from './run-with-database';

await runCommand(async () => {
  await runWithDatabase(rotateEpoch);
  console.log('Rotated the sync epoch. Each device uploads its records again on its next sync.');
});
