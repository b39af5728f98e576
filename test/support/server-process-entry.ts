import { readDevConfig } from '@business-travel/dev-server/src/dev-config';
import { createFakeAdapters } from '@business-travel/dev-server/src/fakes';
import { createFlightStatusSource } from '@business-travel/server/src/adapters/travel-day';
import { createLogger } from '@business-travel/server/src/logger';
import { startServer, stopOnSignal } from '@business-travel/server/src/start-server';

// The parent process cannot reach these fakes. It reads push messages from the log, and can serve flights over HTTP.
const config = readDevConfig(process.env);
const logger = createLogger('info');
const adapters = createFakeAdapters(config);
adapters.pushGateway.onMessages = (pushMessages) => logger.info({ pushMessages });
const flightStatusSource = createFlightStatusSource(config) ?? adapters.flightStatusSource;
stopOnSignal(await startServer(config, { ...adapters, flightStatusSource }, logger));
