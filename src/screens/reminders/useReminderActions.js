import { useAccount } from '../../context/AccountContext';
import { showToast } from '../../feedback/toast';
import { useAction } from '../../hooks/useAction';
import { useLeaveScreen } from '../../hooks/useLeaveScreen';
import { useUndoableDelete } from '../../hooks/useUndoableDelete';
import {
  completeWithoutRecord,
  deleteReminder,
  undoCompleteWithoutRecord,
  undoDeleteReminder,
} from '../../services/reminders/reminders';

/** Returns the handlers of the two actions that take effect at once and offer Undo. */
export function useReminderActions(vehicle, reminder) {
  const leaveScreen = useLeaveScreen();
  const account = useAccount();

  const undoComplete = useAction(() => undoCompleteWithoutRecord(account, reminder.id));
  const complete = useAction(async () => {
    await completeWithoutRecord(account, vehicle, reminder.id);
    account.adapters.haptics.signalSuccess();
    showToast('Marked done.', { action: { label: 'Undo', onPress: undoComplete.run } });
  });

  const remove = useUndoableDelete({
    label: 'Reminder',
    remove: deleteReminder,
    restore: undoDeleteReminder,
  });
  function leaveAndDelete() {
    leaveScreen();
    remove.run(reminder.id);
  }

  return { onCompleteWithoutRecord: complete.run, onDelete: leaveAndDelete };
}
