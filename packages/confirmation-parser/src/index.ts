export { type Confirmation, parseConfirmation } from './parse-confirmation';
export type { ParsedSegment } from './parsed-segment';
export { RejectedInputError } from './rejected-input-error';
export { convertToDraft } from './segment-draft';
