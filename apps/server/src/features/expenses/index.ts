import type { ServerFeature } from '../../feature';
import { rateListeners, retryMissingRatesJob, storeRatesJob } from './jobs';

export { storeMissingRates } from './store-rates';

export const expensesFeature: ServerFeature = {
  jobs: [storeRatesJob, retryMissingRatesJob],
  pushListeners: rateListeners,
};
