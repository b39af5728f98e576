import { type VisaRule, type VisaRuleSet } from '@business-travel/domain/visas';
import { type SyncedRow } from '../../database';

declare module '../../database/tables' {
  interface Tables {
    visaRules: VisaRule;
    visaRuleSets: SyncedRow<VisaRuleSet>;
  }
}
