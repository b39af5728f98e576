import { pino, type DestinationStream, type Logger } from 'pino';

/** Omits the other properties of an error, because driver errors carry row values and request URLs with keys. */
function serializeError(error: unknown): unknown {
  return error instanceof Error ? { type: error.name, message: error.message, stack: error.stack } : error;
}

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { error: serializeError } }, destination);
}
