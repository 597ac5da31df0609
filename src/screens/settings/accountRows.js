import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import { ActivityIndicator } from 'react-native';

import { formatCount } from '../../../domain/text';
import { ListRow } from '../../components/ListRow';
import { colors } from '../../constants/theme';
import { useIsPremium, useUser, useVehicles } from '../../context/AccountContext';
import { useRuntime } from '../../context/RuntimeContext';
import { askConfirmation } from '../../feedback/confirmation';
import { showToast } from '../../feedback/toast';
import { useAction } from '../../hooks/useAction';
import { useSyncStatus } from '../../hooks/useSync';
import { deleteAccount } from '../../services/accountDeletion';

function ActionRow({ action, ...rowProps }) {
  const trailing = action.isRunning ? <ActivityIndicator color={colors.primary} /> : null;
  return <ListRow {...rowProps} trailing={trailing} onPress={() => action.run()} />;
}

function createSignOutQuestion({ email, unsentCount }) {
  if (unsentCount === 0) {
    return {
      title: 'Sign out?',
      message: 'Trips and reminders pause on this phone until you sign in again.',
      confirmLabel: 'Sign out',
    };
  }
  return {
    title: `${formatCount(unsentCount, 'change')} not synced yet`,
    message: `What hasn’t synced exists only on this phone. It is kept, and sent when you next sign in here as ${email}.`,
    confirmLabel: 'Sign out anyway',
  };
}

export function SignOutRow() {
  const runtime = useRuntime();
  const { email } = useUser();
  const { unsentCount } = useSyncStatus();
  const signOut = useAction(async () => {
    if (await askConfirmation(createSignOutQuestion({ email, unsentCount }))) {
      await runtime.signOut();
    }
  });
  return <ActionRow icon={LogOut} title="Sign out" action={signOut} />;
}

function describeDeletion({ vehicles, isPremium }) {
  const paragraphs = [
    'Your vehicles, records, documents and trips are deleted from Kilomark and from this phone. This can’t be undone, so export what you want to keep first.',
    vehicles.some(({ role, isShared }) => role === 'owner' && isShared) &&
      'The people you share a vehicle with lose it too. To leave it with one of them, transfer it first.',
    vehicles.some(({ role }) => role !== 'owner') &&
      'Records that you added to other people’s vehicles stay, without your name.',
    isPremium && 'A subscription keeps renewing until you cancel it in your phone’s store.',
  ];
  return paragraphs.filter(Boolean).join('\n\n');
}

export function DeleteAccountRow() {
  const runtime = useRuntime();
  const vehicles = useVehicles();
  const isPremium = useIsPremium();

  async function offerAppleUnlink() {
    const shouldOpenSettings = await askConfirmation({
      title: 'Your account is deleted',
      message:
        'Kilomark is still linked to your Apple Account. To remove it, open Settings, tap your name, then Sign in with Apple.',
      confirmLabel: 'Open Settings',
      cancelLabel: 'Later',
    });
    if (shouldOpenSettings) await runtime.adapters.linking.openSettings();
  }

  const remove = useAction(async () => {
    const isConfirmed = await askConfirmation({
      title: 'Delete your account?',
      message: describeDeletion({ vehicles, isPremium }),
      requiredText: 'delete',
      confirmLabel: 'Delete account',
    });
    if (!isConfirmed) return;
    const { needsManualAppleUnlink } = await deleteAccount(runtime);
    if (needsManualAppleUnlink) await offerAppleUnlink();
    else showToast('Your account is deleted.');
  });

  return (
    <ActionRow
      icon={Trash}
      title="Delete my account"
      titleColor={colors.primaryDark}
      hasDivider
      action={remove}
    />
  );
}
