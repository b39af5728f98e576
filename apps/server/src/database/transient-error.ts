/** Socket errors, and the SQLSTATE codes for connection exceptions, deadlock, exhausted connections and shutdown. */
const TRANSIENT_ERROR_CODE =
  /^(ECONNREFUSED|ECONNRESET|EHOSTUNREACH|EPIPE|ETIMEDOUT|EAI_AGAIN|ENOTFOUND|08...|40P01|53300|57P0.)$/;
/** `pg` reports these without a code. */
const CONNECTION_ERROR_MESSAGE =
  /^Connection terminated|connection error and is not queryable|^timeout exceeded when trying to connect/;

/** True when repeating the request can succeed. */
export function isTransientError(error: Error): boolean {
  const code = 'code' in error ? String(error.code) : '';
  return TRANSIENT_ERROR_CODE.test(code) || CONNECTION_ERROR_MESSAGE.test(error.message);
}
