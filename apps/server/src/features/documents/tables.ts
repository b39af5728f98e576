import { type TravelDocument } from '@business-travel/domain/documents';
import type { SyncedRow } from '../../database';

declare module '../../database/tables' {
  interface Tables {
    documents: SyncedRow<TravelDocument>;
  }
}
