import { useNavigation } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import Merge from 'lucide-react-native/icons/merge';
import Trash from 'lucide-react-native/icons/trash';

import { mergeTrips } from '../../../domain/trips/trips';
import { ActionSheet } from '../../components/ActionSheet';
import { useAccount, useFormatter, useVehicles } from '../../context/AccountContext';
import { askConfirmation } from '../../feedback/confirmation';
import { showToast } from '../../feedback/toast';
import { formatTripDistance, formatTripTimes } from '../../formatting/trips';
import { useAction } from '../../hooks/useAction';
import { mergeConsecutiveTrips } from '../../services/trips/tripEdits';
import { isTripLocked } from '../../services/trips/tripQueries';
import { TRIP_ERROR_MESSAGES } from './tripMessages';

/** The other props are Sheet's. */
export function TripMenu({ trip, mergeCandidates: { previous, next }, onDelete, ...sheetProps }) {
  const navigation = useNavigation();
  const account = useAccount();
  const formatter = useFormatter();
  const vehicles = useVehicles();

  async function mergeWithTrip(other) {
    const [earlier, later] = other === previous ? [other, trip] : [trip, other];
    const merged = mergeTrips(earlier, later);
    const times = formatTripTimes(merged, formatter);
    const distance = formatTripDistance(merged.distanceKm, formatter);
    const isConfirmed = await askConfirmation({
      title: 'Merge these trips?',
      message: `They become one ${merged.category} trip of ${distance}, ${times}. This can’t be undone.`,
      confirmLabel: 'Merge',
    });
    if (!isConfirmed) return;
    await mergeConsecutiveTrips(account, trip.id, other.id);
    showToast('Trips merged.');
  }
  const merge = useAction(mergeWithTrip, { errorMessages: TRIP_ERROR_MESSAGES });

  function createMergeAction(label, other) {
    if (!other || [trip, other].some((member) => isTripLocked(member, vehicles))) return false;
    return {
      label,
      subtitle: `${formatTripTimes(other, formatter)} · ${formatTripDistance(other.distanceKm, formatter)}`,
      icon: Merge,
      onPress: () => merge.run(other),
    };
  }

  const actions = [
    trip.status === 'confirmed' && {
      label: 'Duplicate',
      subtitle: 'The same trip, on another day or at another time',
      icon: Copy,
      onPress: () => navigation.navigate('TripEditor', { copiedTrip: trip }),
    },
    createMergeAction('Merge with the previous trip', previous),
    createMergeAction('Merge with the next trip', next),
    { label: 'Delete trip', icon: Trash, isDestructive: true, onPress: onDelete },
  ];
  return <ActionSheet {...sheetProps} actions={actions} />;
}
