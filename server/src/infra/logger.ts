import { pino, stdSerializers, type DestinationStream, type Logger } from 'pino';
import { rootCause } from './errors';
import type { Settings } from './settings';

export type { Logger };

// A log on a full disk loses lines, and must not take the server down.
process.stderr.on('error', () => undefined);

export function createLogger(settings: Settings, destination: DestinationStream = process.stderr): Logger {
  const serializeError = (error: unknown): object => {
    const { type, message, stack, code } = stdSerializers.err(rootCause(error) as Error);
    return { type, message, stack, code };
  };
  return pino(
    {
      level: settings.LOG_LEVEL,
      base: null,
      timestamp: pino.stdTimeFunctions.isoTime,
      serializers: { err: serializeError },
    },
    destination,
  );
}
