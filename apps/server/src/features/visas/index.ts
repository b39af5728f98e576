import type { ServerFeature } from '../../feature';
import { passportListener, renewVisaRulesJob } from './visa-rules';

export { parseVisaMatrix } from './parse-visa-matrix';
export { publishVisaRules, replaceVisaRules } from './visa-rules';

export const visasFeature: ServerFeature = { jobs: [renewVisaRulesJob], pushListeners: [passportListener] };
