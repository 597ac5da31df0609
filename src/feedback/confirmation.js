import { create } from 'zustand';

export const useConfirmationStore = create(() => ({ request: null }));

function closeRequest(request) {
  if (useConfirmationStore.getState().request === request) {
    useConfirmationStore.setState({ request: null });
  }
}

/**
 * Asks the user a question in a dialog, and resolves to true when they confirm.
 *
 * @param {object} question `title`, `message`, `confirmLabel`, and optionally `cancelLabel` and
 *   `requiredText`, which the user has to type before a destructive action.
 */
export function askConfirmation(question) {
  useConfirmationStore.getState().request?.answer(false);
  return new Promise((resolve) => {
    function answer(isConfirmed) {
      resolve(isConfirmed);
      // iOS cannot present a modal while it dismisses one, so a follow-up question reuses this one.
      setTimeout(() => closeRequest(request));
    }
    const request = { ...question, answer };
    useConfirmationStore.setState({ request });
  });
}
