import { visaRuleSetsTable, type VisaRuleSet } from '@business-travel/domain/visas';
import { listRecords } from '../../database';
import { defineLocalQuery } from '../../services';
import { fetchTripPlan, tripPlanQuery } from '../trips';

export const visaRuleSetQuery = defineLocalQuery(
  [visaRuleSetsTable],
  async (database): Promise<VisaRuleSet | null> => {
    const [ruleSet] = await listRecords(database, visaRuleSetsTable);
    return ruleSet ?? null;
  },
);

export const tripVisaRulesQuery = defineLocalQuery(
  [...tripPlanQuery.tables, visaRuleSetsTable],
  async (database, tripId: string) => {
    const plan = await fetchTripPlan(database, tripId);
    return plan && { plan, ruleSet: await visaRuleSetQuery.fetchData(database) };
  },
);
