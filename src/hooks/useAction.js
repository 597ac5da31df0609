import { useRef, useState } from 'react';

import { useConfirmationStore } from '../feedback/confirmation';
import { describeError } from '../feedback/errorMessages';
import { showToast } from '../feedback/toast';

/**
 * Wraps an async event handler: `run` ignores a second press while it is running, and shows a
 * failure as a toast, or passes it to `onError`. `errorMessages` adds the screen's own error codes.
 */
export function useAction(action, { onError, errorMessages } = {}) {
  const [isRunning, setIsRunning] = useState(false);
  const isRunningRef = useRef(false);
  // An action that waits for the user's answer shows no spinner.
  const isAsking = useConfirmationStore(({ request }) => isRunning && request !== null);

  async function run(...args) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await action(...args);
    } catch (error) {
      if (!error.code) console.error(error);
      if (onError) onError(error);
      else showToast(describeError(error, errorMessages), { isError: true });
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return { run, isRunning: isRunning && !isAsking };
}
