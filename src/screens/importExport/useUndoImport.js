import { useAccount } from '../../context/AccountContext';
import { askConfirmation } from '../../feedback/confirmation';
import { showToast } from '../../feedback/toast';
import { useAction } from '../../hooks/useAction';
import { undoImport } from '../../services/import/lastImport';

/** Returns the action that, once confirmed, deletes what the import of `receipt` added. */
export function useUndoImport(receipt, onUndone) {
  const account = useAccount();
  return useAction(async () => {
    const isConfirmed = await askConfirmation({
      title: 'Undo this import?',
      message: `Everything that came from “${receipt.fileName}” will be deleted, even if you have edited it since.`,
      confirmLabel: 'Undo import',
    });
    if (!isConfirmed) return;
    await undoImport(account, receipt);
    showToast('Import undone.');
    onUndone?.();
  });
}
