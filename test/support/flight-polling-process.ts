import { readDevConfig } from '@business-travel/dev-server/src/dev-config';
import { createFakeAdapters } from '@business-travel/dev-server/src/fakes';
import { createTravelDayProviders } from '@business-travel/server/src/adapters/travel-day-providers';
import { createLogger } from '@business-travel/server/src/logger';
import { startServer, stopOnSignal } from '@business-travel/server/src/start-server';

// A server process for `fork`. It passes its push messages to the parent process.
const config = readDevConfig(process.env);
const pushGateway = {
  async sendMessages(messages) {
    process.send(messages);
    return messages.map(({ token }) => ({ status: 'accepted', receiptId: token }));
  },
};
const adapters = { ...createFakeAdapters(config), ...createTravelDayProviders(config), pushGateway };
stopOnSignal(await startServer(config, adapters, createLogger('silent')));
process.send([]);
