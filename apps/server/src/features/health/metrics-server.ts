import { Hono } from 'hono';
import { sql } from 'kysely';
import { collectDefaultMetrics, register } from 'prom-client';
import type { ServerContext } from '../../context';
import type { Database } from '../../database';
import type { RunningService } from '../../feature';
import { startListener } from '../../http/start-listener';
import { jobCount } from '../../metrics';

export async function renderMetrics(database: Database): Promise<string> {
  const { rows } = await sql<{ name: string; state: string; rowCount: number }>`
    select task_identifier as name, case when attempts < max_attempts then 'backlog' else 'failed' end as state, count(*) as row_count
    from graphile_worker.jobs where locked_at is null and run_at <= now() group by 1, 2`.execute(database);
  jobCount.reset();
  for (const { rowCount, ...labels } of rows) jobCount.set(labels, rowCount);
  return register.metrics();
}

/** Metrics have a listener of their own, so that the proxy in front of the API cannot expose them. */
export async function startMetricsServer({ config, database }: ServerContext): Promise<RunningService> {
  if (config.METRICS_PORT === undefined) return { stop: () => Promise.resolve() };
  collectDefaultMetrics();
  const app = new Hono().get('/metrics', async (http) =>
    http.text(await renderMetrics(database), 200, { 'Content-Type': register.contentType }),
  );
  return startListener(app, config.METRICS_HOST, config.METRICS_PORT);
}
