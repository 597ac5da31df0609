import CircleDot from 'lucide-react-native/icons/circle-dot';
import Square from 'lucide-react-native/icons/square';
import { StyleSheet } from 'react-native';

import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { colors } from '../../constants/theme';
import { useAccount, useFormatter } from '../../context/AccountContext';
import { showToast } from '../../feedback/toast';
import { useAction } from '../../hooks/useAction';
import { useLiveRoute } from '../../hooks/useTrips';
import { stopTripByHand } from '../../services/trips/monitoring';
import { RoutePreview } from './RoutePreview';
import { TripHeadline } from './TripHeadline';

export function LiveTripCard({ liveTrip }) {
  const account = useAccount();
  const formatter = useFormatter();
  const route = useLiveRoute(liveTrip);
  const stop = useAction(async () => {
    if (!(await stopTripByHand(account))) showToast('That trip was too short to keep.');
  });

  return (
    <Card style={styles.card}>
      <Badge icon={CircleDot} tone="primary" label="Recording" style={styles.badge} />
      {route ? <RoutePreview route={route} height={116} /> : null}
      <TripHeadline
        title={`Since ${formatter.formatTime(liveTrip.startMs)}`}
        subtitle={liveTrip.isManual ? 'Runs until you stop it' : 'Ends by itself once you park'}
        distanceKm={liveTrip.distanceKm}
      />
      <Button variant="dark" isCompact icon={Square} label="Stop trip" onPress={() => stop.run()} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1.5, borderColor: colors.primary },
  badge: { alignSelf: 'flex-start' },
});
