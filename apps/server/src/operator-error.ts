/** A wrong setting or command argument. Its message alone tells the operator what to correct. */
export class OperatorError extends Error {}
