import type { SyncedTable } from '../records';
import { membershipsTable } from './membership';

export * from './membership';
export * from './pagination';
export * from './single-sign-on';

export const COMPANY_TABLES: SyncedTable[] = [membershipsTable];
