import { create } from 'zustand';

export const useConfirmationStore = create(() => ({ request: null }));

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
      useConfirmationStore.setState({ request: null });
      resolve(isConfirmed);
    }
    useConfirmationStore.setState({ request: { ...question, answer } });
  });
}
