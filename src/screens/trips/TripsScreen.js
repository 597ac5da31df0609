import CirclePlay from 'lucide-react-native/icons/circle-play';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Plus from 'lucide-react-native/icons/plus';
import Route from 'lucide-react-native/icons/route';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionSheet } from '../../components/ActionSheet';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { SyncBanner } from '../../components/SyncBanner';
import { spacing } from '../../constants/theme';
import { useAccount } from '../../context/AccountContext';
import { askConfirmation } from '../../feedback/confirmation';
import { useAction } from '../../hooks/useAction';
import { useLiveTrip } from '../../hooks/useTrips';
import { startTripByHand } from '../../services/trips/monitoring';
import { LiveTripCard } from './LiveTripCard';
import { RecordingStatus } from './RecordingStatus';
import { TripList } from './TripList';
import { ACCESS_PROBLEM_MESSAGES } from './tripMessages';
import { useAutoTrips } from './useAutoTrips';

function NoTrips({ onAddTrip }) {
  const { isOn, setIsOn } = useAutoTrips();
  const addAction = { label: 'Add a trip by hand', onPress: onAddTrip };
  const enableAction = { label: 'Turn on automatic trips', onPress: () => setIsOn(true) };
  return (
    <EmptyState
      icon={Route}
      title={isOn ? 'Ready for your next drive' : 'No trips yet'}
      message={
        isOn
          ? 'Just drive. A few minutes after you park, the trip is here to confirm.'
          : 'With automatic trips, every drive keeps your mileage up to date.'
      }
      action={isOn ? { ...addAction, variant: 'secondary' } : enableAction}
      secondaryAction={isOn ? null : addAction}
    />
  );
}

export function TripsScreen({ navigation }) {
  const account = useAccount();
  const liveTrip = useLiveTrip();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const openMenu = () => setIsMenuOpen(true);

  const start = useAction(async () => {
    const accessProblem = await startTripByHand(account);
    if (accessProblem === null) return;
    const shouldOpenSettings = await askConfirmation({
      title: 'Recording needs your location',
      message: ACCESS_PROBLEM_MESSAGES[accessProblem],
      confirmLabel: 'Open Settings',
    });
    if (shouldOpenSettings) await account.adapters.location.openSettings();
  });

  const menuActions = [
    !liveTrip && {
      label: 'Start a trip now',
      subtitle: 'Records your route until you stop it',
      icon: CirclePlay,
      onPress: () => start.run(),
    },
    {
      label: 'Add a past trip',
      subtitle: 'Enter its distance and times',
      icon: PencilLine,
      onPress: () => navigation.navigate('TripEditor', {}),
    },
  ];

  return (
    <Screen
      title="Trips"
      leading="menu"
      actions={[
        {
          icon: SlidersHorizontal,
          label: 'Trip settings',
          onPress: () => navigation.navigate('AutoTrips'),
        },
        { icon: Plus, label: 'Add a trip', onPress: openMenu },
      ]}
    >
      <TripList
        header={
          <View style={styles.header}>
            <RecordingStatus />
            <SyncBanner />
            {liveTrip ? <LiveTripCard liveTrip={liveTrip} /> : null}
          </View>
        }
        emptyState={liveTrip ? null : <NoTrips onAddTrip={openMenu} />}
      />
      <ActionSheet
        isOpen={isMenuOpen}
        title="Add a trip"
        actions={menuActions}
        onClose={() => setIsMenuOpen(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.xs },
});
