export { type Confirmation, parseConfirmation } from './parse-confirmation';
export type { ParsedSegment } from './parsed-segment';
export { convertToDraft } from './segment-draft';
