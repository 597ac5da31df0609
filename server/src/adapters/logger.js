import { destination as createDestination, pino } from 'pino';

const MAX_BUFFERED_BYTES = 1_000_000;

/** Writes one JSON object per line to `fileDescriptor`; by default, standard output. */
export function createLogger(level, fileDescriptor = process.stdout.fd) {
  const destination = createDestination({ dest: fileDescriptor, maxLength: MAX_BUFFERED_BYTES });
  // Without a listener, a log file on a full disk would terminate the process.
  destination.on('error', () => {});
  return pino({ level, base: null, timestamp: pino.stdTimeFunctions.isoTime }, destination);
}
