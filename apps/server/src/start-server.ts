import type { Logger } from 'pino';
import type { Config } from './config';
import type { ServerContext } from './context';
import { openDatabase } from './database';
import { FEATURES, JOBS, ROUTES } from './features';
import type { Route } from './http';
import { createApp } from './http/create-app';
import { startListener, type HttpListener } from './http/start-listener';
import { startJobRunner } from './jobs';
import type { ServerAdapters } from './ports';

export interface RunningServer {
  context: ServerContext;
  port: number;
  /** Finishes the requests and jobs in progress, then closes the database connections. */
  stop(): Promise<void>;
}

export function startHttpServer(context: ServerContext, additionalRoutes: Route[]): Promise<HttpListener> {
  return startListener(
    createApp(context, [...ROUTES, ...additionalRoutes]),
    context.config.HOST,
    context.config.PORT,
  );
}

export async function createServerContext(
  config: Config,
  adapters: ServerAdapters,
  logger: Logger,
): Promise<ServerContext> {
  const connection = await openDatabase(config.DATABASE_URL, (error) =>
    logger.error({ error }, 'Database connection failed'),
  );
  return { config, adapters, logger, ...connection };
}

export async function startServer(
  config: Config,
  adapters: ServerAdapters,
  logger: Logger,
  additionalRoutes: Route[] = [],
): Promise<RunningServer> {
  const context = await createServerContext(config, adapters, logger);
  const services = await Promise.all([
    startJobRunner(context, JOBS),
    ...FEATURES.flatMap((feature) => feature.startService?.(context) ?? []),
  ]);
  const httpServer = await startHttpServer(context, additionalRoutes);
  logger.info({ host: config.HOST, port: httpServer.port }, 'Server started');

  async function stopServer(): Promise<void> {
    await Promise.all([httpServer, ...services].map((service) => service.stop()));
    await context.pool.end();
  }
  return { context, port: httpServer.port, stop: stopServer };
}

export function stopOnSignal(server: Pick<RunningServer, 'stop'>): void {
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => void server.stop().then(() => process.exit()));
  }
}
