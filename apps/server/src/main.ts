import { createProductionAdapters } from './adapters';
import { runCommand } from './commands/run-command';
import { readConfig } from './config';
import { createLogger } from './logger';
import { startServer, stopOnSignal } from './start-server';

await runCommand(async () => {
  const config = readConfig(process.env);
  const server = await startServer(config, createProductionAdapters(config), createLogger(config.LOG_LEVEL));
  stopOnSignal(server);
});
