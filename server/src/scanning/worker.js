// The entry of the worker process: it receives one task, answers, and is killed by runInWorker.

// Each task loads only the libraries that it needs.
const TASK_LOADERS = {
  extractFields: async () => (await import('./extractFields.js')).extractFields,
};

process.once('message', async ({ taskName, input }) => {
  try {
    const runTask = await TASK_LOADERS[taskName]();
    process.send({ output: await runTask(input) });
  } catch (error) {
    process.send({ errorMessage: String(error?.message ?? error) });
  }
});

// The server has stopped without killing this process.
process.once('disconnect', () => process.exit(1));
