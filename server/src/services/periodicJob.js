/**
 * Calls `run` now and `intervalMs` after each completion, and logs its failures.
 * Returns an async function that stops the job and waits for a call in progress.
 */
export function startPeriodicJob({ logger }, { name, intervalMs, run }) {
  let timer;
  let currentRun;

  async function runOnce() {
    try {
      await run();
    } catch (error) {
      logger.error({ err: error, job: name }, 'Job failed');
    }
    timer = setTimeout(() => (currentRun = runOnce()), intervalMs).unref();
  }

  currentRun = runOnce();
  return async () => {
    await currentRun;
    clearTimeout(timer);
  };
}
