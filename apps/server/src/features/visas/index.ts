import type { ServerFeature } from '../../feature';
import { renewVisaRulesJob } from './jobs';
import { passportListener } from './push-listeners';

export { parseVisaMatrix } from './parse-visa-matrix';
export { publishVisaRules, replaceVisaRules } from './visa-rules';

export const visasFeature: ServerFeature = { jobs: [renewVisaRulesJob], pushListeners: [passportListener] };
