import type { Pool } from 'pg';
import type { Logger } from 'pino';
import type { Config } from './config';
import type { Database } from './database';
import type { ServerAdapters } from './ports';

/** The dependencies of route handlers and jobs. */
export interface ServerContext {
  config: Config;
  adapters: ServerAdapters;
  logger: Logger;
  database: Database;
  /** The connection pool behind `database`, for libraries that take a `pg` pool. */
  pool: Pool;
}
