import { useNavigation } from '@react-navigation/native';
import BellOff from 'lucide-react-native/icons/bell-off';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';

import { preventLineBreaks } from '../../../domain/formatting/records';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { Touchable } from '../../components/Touchable';
import { colors, radii, sizes, spacing, tones } from '../../constants/theme';
import { useAccount } from '../../context/AccountContext';
import { useAction } from '../../hooks/useAction';
import { enableTripNotifications } from '../../services/trips/autoTrips';
import { dismissInterruption } from '../../services/trips/monitoring';
import { AutoTripsSetting } from './AutoTripsSetting';
import { ACCESS_PROBLEM_MESSAGES } from './tripMessages';
import { useAutoTrips } from './useAutoTrips';

// Non-breaking, so that a narrow screen wraps between the two sentences.
const PRIVACY_NOTE = preventLineBreaks('Routes stay on this phone.');

function StatusLine({ isOn }) {
  const navigation = useNavigation();
  const dotColor = isOn ? tones.success.solid : colors.textDisabled;
  return (
    <Touchable style={styles.line} onPress={() => navigation.navigate('AutoTrips')}>
      <View style={[styles.dot, { backgroundColor: dotColor }]} />
      <AppText variant="detail" color={colors.textSecondaryOnGrey} style={styles.text}>
        {isOn ? `Automatic trips are on. ${PRIVACY_NOTE}` : 'Automatic trips are off.'}
      </AppText>
      <ChevronRight color={colors.textSecondary} size={16} />
    </Touchable>
  );
}

function AccessBanner({ status: { accessProblem, canAsk } }) {
  const navigation = useNavigation();
  const { location } = useAccount().adapters;
  const action = canAsk
    ? { label: 'Allow', onPress: () => navigation.navigate('AutoTrips') }
    : { label: 'Settings', onPress: () => location.openSettings() };
  return (
    <Banner icon={MapPinOff} tone="warning" title="Drives aren’t being recorded" action={action}>
      {canAsk
        ? 'Kilomark needs your location to notice a drive.'
        : ACCESS_PROBLEM_MESSAGES[accessProblem]}
    </Banner>
  );
}

/** Says whether drives are being recorded, and what to do when they are not. */
export function RecordingStatus() {
  const account = useAccount();
  const { status, isOn, isBlocked } = useAutoTrips();
  const allowNotifications = useAction(() => enableTripNotifications(account));
  const acknowledge = useAction(() => dismissInterruption(account));
  if (!status) return null;

  if (!isOn && !isBlocked) {
    return (
      <Card isList>
        <AutoTripsSetting />
      </Card>
    );
  }
  return (
    <View style={styles.notices}>
      <StatusLine isOn={isOn} />
      {isBlocked ? <AccessBanner status={status} /> : null}
      {isOn && status.wasInterrupted ? (
        <Banner
          icon={TriangleAlert}
          tone="warning"
          title="Recording was interrupted"
          action={{ label: 'OK', onPress: () => acknowledge.run() }}
        >
          It’s running again. If a drive is missing, add it with +.
        </Banner>
      ) : null}
      {isOn && status.notificationPermission !== 'granted' ? (
        <Banner
          icon={BellOff}
          action={{ label: 'Turn on', onPress: () => allowNotifications.run() }}
        >
          With notifications, you confirm a trip in one tap.
        </Banner>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  notices: { gap: spacing.sm, marginTop: -spacing.sm },
  line: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginBottom: -spacing.xs,
  },
  dot: { width: 8, height: 8, borderRadius: radii.round },
  text: { flex: 1 },
});
