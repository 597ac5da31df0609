import { useNavigation } from '@react-navigation/native';

import { useAccount } from '../../context/AccountContext';
import { showToast } from '../../feedback/toast';
import { useAction } from '../../hooks/useAction';
import {
  completeWithoutRecord,
  deleteReminder,
  undoCompleteWithoutRecord,
  undoDeleteReminder,
} from '../../services/reminders/reminders';

/** Returns the handlers of the two actions that take effect at once and offer Undo. */
export function useReminderActions(vehicle, reminder) {
  const navigation = useNavigation();
  const account = useAccount();

  const undoComplete = useAction(() => undoCompleteWithoutRecord(account, reminder.id));
  const complete = useAction(async () => {
    await completeWithoutRecord(account, vehicle, reminder.id);
    account.adapters.haptics.signalSuccess();
    showToast('Marked done.', { action: { label: 'Undo', onPress: undoComplete.run } });
  });

  const undoRemove = useAction(async () => {
    const isRestored = await undoDeleteReminder(account, reminder.id);
    showToast(isRestored ? 'Reminder restored.' : 'It’s too late to undo this.', {
      isError: !isRestored,
    });
  });
  const remove = useAction(async () => {
    await deleteReminder(account, reminder.id);
    navigation.goBack();
    showToast('Reminder deleted.', { action: { label: 'Undo', onPress: undoRemove.run } });
  });

  return { onCompleteWithoutRecord: complete.run, onDelete: remove.run };
}
