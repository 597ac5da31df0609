import { ApiError } from '../../api/client';
import { getRetryDelayMs } from '../../sync/syncEngine';
import { removeUnusedFiles } from './localFiles';
import { downloadRegistrations } from './offlineCopies';
import { uploadPendingDocuments } from './uploadQueue';

/** Uploads what is queued and downloads what has to open offline. Call after a sync. */
export async function transferDocuments(account, signal) {
  try {
    await uploadPendingDocuments(account, signal);
  } finally {
    await downloadRegistrations(account);
  }
}

/** Transfers documents after each sync, beside it, and retries failures. Returns the stop function. */
export function startDocumentUploads(account) {
  const controller = new AbortController();
  const { signal } = controller;
  let isRunning = false;
  let isRequested = false;
  let failureCount = 0;
  let retryTimer = null;

  function reportError(error) {
    const isExpected = signal.aborted || error instanceof ApiError;
    if (!isExpected) console.error('Document maintenance failed', error);
  }

  async function attemptTransfers() {
    clearTimeout(retryTimer);
    try {
      await transferDocuments(account, signal);
      failureCount = 0;
    } catch (error) {
      reportError(error);
      failureCount += 1;
      if (!signal.aborted) retryTimer = setTimeout(requestTransfers, getRetryDelayMs(failureCount));
    }
  }

  async function requestTransfers() {
    isRequested = true;
    if (isRunning) return;
    isRunning = true;
    while (isRequested && !signal.aborted) {
      isRequested = false;
      await attemptTransfers();
    }
    isRunning = false;
  }

  const cleanUpFiles = () => removeUnusedFiles(account).catch(reportError);
  const stopWatchingAppState = account.adapters.appState.subscribeToForeground(cleanUpFiles);
  const stopWatchingSync = account.sync.store.subscribe((state, previousState) => {
    if (state.completedCount > previousState.completedCount) requestTransfers();
  });
  cleanUpFiles();

  return function stop() {
    controller.abort();
    clearTimeout(retryTimer);
    stopWatchingAppState();
    stopWatchingSync();
  };
}
