import type { ServerContext } from './context';
import type { Route } from './http';
import type { Job } from './jobs';
import type { PushListener } from './sync';

export interface RunningService {
  stop(): Promise<void>;
}

/** What a feature adds to the server. */
export interface ServerFeature {
  routes?: Route[];
  jobs?: Job[];
  pushListeners?: PushListener[];
  /** Starts a listener that runs for as long as the server does. */
  startService?: (context: ServerContext) => Promise<RunningService>;
}
