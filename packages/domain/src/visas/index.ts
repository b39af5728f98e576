import type { SyncedTable } from '../records';
import { visaRuleSetsTable } from './visa-rule';

export * from './entry-requirements';
export * from './visa-rule';

export const VISA_TABLES: SyncedTable[] = [visaRuleSetsTable];
