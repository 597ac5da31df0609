import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { StyleSheet } from 'react-native';

import { formatCount } from '../../domain/text';
import { AppText } from '../components/AppText';
import { Touchable } from '../components/Touchable';
import { colors, sizes, spacing } from '../constants/theme';
import { useAccount } from '../context/AccountContext';
import { useSyncStatus } from '../hooks/useSync';

function describeSyncStatus({ rejectedCount, unsentCount, isSyncing, errorCode }) {
  if (rejectedCount > 0) {
    return { Icon: CircleAlert, text: `${formatCount(rejectedCount, 'change')} not saved` };
  }
  if (isSyncing) return { Icon: RefreshCw, text: 'Syncing…' };
  if (unsentCount > 0) {
    return { Icon: CloudOff, text: `${formatCount(unsentCount, 'change')} waiting to sync` };
  }
  if (errorCode) return { Icon: CloudOff, text: 'Not connected. Nothing to send' };
  return { Icon: CloudCheck, text: 'Everything is saved' };
}

export function SyncStatusLine() {
  const navigation = useNavigation();
  const account = useAccount();
  const status = useSyncStatus();
  const { Icon, text } = describeSyncStatus(status);

  function reviewOrSync() {
    if (status.rejectedCount > 0) navigation.navigate('NotSaved');
    else account.sync.requestSync();
  }

  return (
    <Touchable onPress={reviewOrSync} style={styles.line}>
      <Icon color={colors.onPrimary} size={18} />
      <AppText variant="secondary" color={colors.onPrimary} style={styles.text}>
        {text}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  line: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginBottom: spacing.md,
    paddingHorizontal: spacing.xl + spacing.xs,
  },
  text: { flex: 1 },
});
