/** Socket errors, and the SQLSTATE codes for connection exceptions, exhausted connections and shutdown. */
const CONNECTION_ERROR_CODE = /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|08...|53300|57P0.)$/;
/** `pg` reports these without a code. */
const CONNECTION_ERROR_MESSAGE =
  /^Connection terminated|connection error and is not queryable|^timeout exceeded when trying to connect/;

export function isConnectionError(error: Error): boolean {
  const code = 'code' in error ? String(error.code) : '';
  return CONNECTION_ERROR_CODE.test(code) || CONNECTION_ERROR_MESSAGE.test(error.message);
}
