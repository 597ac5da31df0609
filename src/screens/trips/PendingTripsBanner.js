import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Route from 'lucide-react-native/icons/route';
import { StyleSheet } from 'react-native';

import { formatCount } from '../../../domain/text';
import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import { colors, radii, sizes, spacing } from '../../constants/theme';
import { useLiveTrip, usePendingTripCount } from '../../hooks/useTrips';

/** Leads from the Garage to the trips that wait, or to the one being recorded. */
export function PendingTripsBanner() {
  const navigation = useNavigation();
  const tripCount = usePendingTripCount();
  const liveTrip = useLiveTrip();
  if (tripCount === 0 && !liveTrip) return null;
  return (
    <Touchable style={styles.banner} onPress={() => navigation.navigate('Trips')}>
      <Route color={colors.onDark} size={20} />
      <AppText variant="rowTitle" color={colors.onDark} style={styles.label}>
        {liveTrip ? 'Recording a trip' : `${formatCount(tripCount, 'trip')} to confirm`}
      </AppText>
      <ChevronRight color={colors.onDark} size={20} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.dark,
  },
  label: { flex: 1, paddingVertical: spacing.md },
});
