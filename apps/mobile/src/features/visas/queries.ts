import { visaRuleSetsTable, type VisaRuleSet } from '@business-travel/domain/visas';
import { listRecords } from '../../database';
import { defineLocalQuery } from '../../services';

export const visaRuleSetQuery = defineLocalQuery(
  [visaRuleSetsTable],
  async (database): Promise<VisaRuleSet | null> => {
    const [ruleSet] = await listRecords(database, visaRuleSetsTable);
    return ruleSet ?? null;
  },
);
