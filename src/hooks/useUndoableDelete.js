import { useAccount } from '../context/AccountContext';
import { showToast } from '../feedback/toast';
import { useAction } from './useAction';

/**
 * Returns the action whose `run(id)` calls `remove(account, id)` and offers Undo, which calls
 * `restore(account, id, removeResult)`; that resolves to false when the delete was already sent.
 * A screen that shows the entity leaves before `run`, so that it never renders as missing.
 */
export function useUndoableDelete({ label, remove, restore }) {
  const account = useAccount();
  const undo = useAction(async (id, removeResult) => {
    if (await restore(account, id, removeResult)) showToast(`${label} restored.`);
    else showToast('It’s too late to undo this.', { isError: true });
  });

  return useAction(async (id) => {
    const removeResult = await remove(account, id);
    const action = { label: 'Undo', onPress: () => undo.run(id, removeResult) };
    showToast(`${label} deleted.`, { action });
  });
}
