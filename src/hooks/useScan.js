import { useEffect, useRef, useState } from 'react';

import { useAccount } from '../context/AccountContext';
import { describeError } from '../feedback/errorMessages';
import { showToast } from '../feedback/toast';
import { DOCUMENT_ERROR_MESSAGES } from '../formatting/documents';
import { createScanResult, scanFile } from '../services/documents/scanFile';

/**
 * Runs one scan at a time and passes its result to `onResult`. `attempt` is null, or the `file` with
 * its upload `progress`, and `isInterrupted` when the connection was lost. Unmounting cancels it.
 */
export function useScan(target, onResult) {
  const account = useAccount();
  const [attempt, setAttempt] = useState(null);
  const controllerRef = useRef(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  function handleError(file, error) {
    if (error.code === 'unreachable') {
      setAttempt({ file, progress: 0, isInterrupted: true });
    } else if (error.code in DOCUMENT_ERROR_MESSAGES) {
      setAttempt(null);
      showToast(describeError(error, DOCUMENT_ERROR_MESSAGES), { isError: true });
    } else {
      onResult(createScanResult(file, 'failed'));
    }
  }

  async function start(file) {
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    const onProgress = (progress) => setAttempt({ file, progress, isInterrupted: false });
    onProgress(0);
    try {
      onResult(await scanFile(account, { file, target, onProgress, signal }));
    } catch (error) {
      if (!signal.aborted) handleError(file, error);
    }
  }

  /** Goes on to the empty form, with `file` attached. */
  function skip(file) {
    controllerRef.current?.abort();
    onResult(createScanResult(file, 'skipped'));
  }

  return { attempt, start, skip };
}
