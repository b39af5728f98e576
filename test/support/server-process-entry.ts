import { readDevConfig } from '@business-travel/dev-server/src/dev-config';
import { createFakeAdapters } from '@business-travel/dev-server/src/fakes';
import { createLogger } from '@business-travel/server/src/logger';
import { startServer } from '@business-travel/server/src/start-server';

const config = readDevConfig(process.env);
await startServer(config, createFakeAdapters(config), createLogger('info'));
