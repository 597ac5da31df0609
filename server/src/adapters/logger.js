import { pino } from 'pino';

/** Writes one JSON object per line to `destination`; by default, standard output. */
export function createLogger(level, destination) {
  return pino({ level, base: null, timestamp: pino.stdTimeFunctions.isoTime }, destination);
}
