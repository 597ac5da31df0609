// The entry of the worker process: it receives one task, answers, and is killed by runInWorker.

// Each task loads only the libraries that it needs.
const TASK_MODULES = {
  extractFields: './extractFields.js',
  prepareImage: './image/imagePreviews.js',
  renderImagePage: './image/imagePreviews.js',
  preparePdf: './pdf/pdfPreviews.js',
  renderPdfPage: './pdf/pdfPreviews.js',
};

process.once('message', async ({ taskName, input }) => {
  try {
    const { [taskName]: runTask } = await import(TASK_MODULES[taskName]);
    process.send({ output: await runTask(input) });
  } catch (error) {
    process.send({ errorMessage: String(error?.message ?? error) });
  }
});

// The server has stopped without killing this process.
process.once('disconnect', () => process.exit(1));
