import { type Alert } from '@business-travel/domain/alerts';
import type { SyncedRow } from '../../database';

declare module '../../database/tables' {
  interface Tables {
    alerts: SyncedRow<Alert>;
  }
}
