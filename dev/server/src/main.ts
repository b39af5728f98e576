import { spawn } from 'node:child_process';
import { parseArgs } from 'node:util';
import { runCommand } from '@business-travel/server/src/commands/run-command';
import { findUserByEmail } from '@business-travel/server/src/features/accounts';
import { createLogger } from '@business-travel/server/src/logger';
import { startServer, type RunningServer } from '@business-travel/server/src/start-server';
import { createDatabaseIfMissing } from './databases';
import { readDevConfig } from './dev-config';
import { createFakeAdapters } from './fakes';
import { startIdentityProvider } from './identity-provider';
import { createDevRoutes } from './routes';
import { seedDemoData } from './seed';
import { seedSingleSignOn } from './seed/companies';
import { pollFakeFeeds } from './seed/safety-data';
import { DEMO_PASSWORD } from './seed/users';

const DEMO_DOMAIN = 'example.com';
const PREVIEW_SETTINGS = { HOST: '127.0.0.1', SSO_APP_URL: 'http://localhost:8081/company-sign-on' };
const DEVICE_SETTINGS = { HOST: '0.0.0.0' };
const PREVIEW_ARGUMENTS = ['dev/preview', '--web', '--localhost'];
const DEVICE_ARGUMENTS = ['dev/device', '--dev-client', '--scheme', 'businesstravel', '--lan'];

/** The server stops when Metro exits, and a signal stops Metro. */
function startMetro(server: RunningServer, expoArguments: string[]): void {
  const metro = spawn(
    process.execPath,
    ['node_modules/expo/bin/cli', 'start', ...expoArguments, '--port', '8081'],
    {
      stdio: 'inherit',
      env: {
        BROWSER: 'none',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        ...process.env,
        EXPO_PUBLIC_API_PORT: String(server.port),
      },
    },
  );
  metro.on('exit', (exitCode) => void server.stop().then(() => process.exit(exitCode ?? 0)));
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => metro.kill());
}

/** The provider has a new port and secret at each start, so the demo company is configured again. */
async function startDemoSignOn({ context, port }: RunningServer): Promise<void> {
  context.config.PUBLIC_URL ??= `http://localhost:${port}`;
  const provider = await startIdentityProvider(context.config.PUBLIC_URL);
  const manager = await findUserByEmail(context.database, `manager@${DEMO_DOMAIN}`);
  if (manager) await seedSingleSignOn(context, manager.id, DEMO_DOMAIN, provider);
}

await runCommand(async () => {
  const { device: isForDevice } = parseArgs({ options: { device: { type: 'boolean' } } }).values;
  const config = readDevConfig({ ...(isForDevice ? DEVICE_SETTINGS : PREVIEW_SETTINGS), ...process.env });
  const adapters = createFakeAdapters(config);
  adapters.mailer.onMail = ({ to, subject, text }) => console.log(`\nMail to ${to}: ${subject}\n${text}\n`);

  await createDatabaseIfMissing();
  const server = await startServer(
    config,
    adapters,
    createLogger(config.LOG_LEVEL),
    createDevRoutes(adapters),
  );
  if (!(await findUserByEmail(server.context.database, `manager@${DEMO_DOMAIN}`)))
    await seedDemoData(server.context, DEMO_DOMAIN);
  await pollFakeFeeds(server.context);
  await startDemoSignOn(server);

  console.log(`API        http://localhost:${server.port}`);
  if (!isForDevice) console.log('Preview    http://localhost:8081');
  console.log(`Traveller  traveller@${DEMO_DOMAIN} / ${DEMO_PASSWORD}`);
  console.log(`Manager    manager@${DEMO_DOMAIN} / ${DEMO_PASSWORD}`);
  console.log(`Sign-on    any address at ${DEMO_DOMAIN}`);
  startMetro(server, isForDevice ? DEVICE_ARGUMENTS : PREVIEW_ARGUMENTS);
});
