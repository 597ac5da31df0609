import { destination as createDestination, pino } from 'pino';

// Lines are written in batches: a system call for each request is a large part of a write's latency.
const BUFFER_OPTIONS = { minLength: 4096, maxLength: 1_000_000, periodicFlush: 100 };

/** Writes one JSON object per line to `fileDescriptor`; by default, standard output. */
export function createLogger(level, fileDescriptor = process.stdout.fd) {
  const destination = createDestination({ dest: fileDescriptor, ...BUFFER_OPTIONS });
  // Without a listener, a log file on a full disk would terminate the process.
  destination.on('error', () => {});
  process.once('exit', () => destination.flush());
  return pino({ level, base: null, timestamp: pino.stdTimeFunctions.isoTime }, destination);
}
