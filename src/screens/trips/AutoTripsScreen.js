import BatteryMedium from 'lucide-react-native/icons/battery-medium';
import BellRing from 'lucide-react-native/icons/bell-ring';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { Platform } from 'react-native';

import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FeatureList } from '../../components/FeatureList';
import { Footer } from '../../components/Footer';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { colors } from '../../constants/theme';
import { useAccount } from '../../context/AccountContext';
import { showToast } from '../../feedback/toast';
import { useAction } from '../../hooks/useAction';
import { useLeaveScreen } from '../../hooks/useLeaveScreen';
import { enableAutoTrips, setAutoTrips } from '../../services/trips/autoTrips';
import { RoutePreview } from './RoutePreview';
import { ACCESS_PROBLEM_MESSAGES, ALWAYS_OPTION } from './tripMessages';
import { TripSettings } from './TripSettings';
import { useAutoTrips } from './useAutoTrips';

const ILLUSTRATION_ROUTE = [0, 1, 4, 3.5, 6, 5.5, 2, 3, 7, 8].map((lat, index) => [lat, index * 3]);

const BENEFITS = [
  {
    icon: BellRing,
    tone: 'primary',
    title: 'Confirm in one tap',
    subtitle: 'After you park, pick the vehicle in a notification. Its mileage follows.',
  },
  {
    icon: ShieldCheck,
    tone: 'success',
    title: 'Routes stay on this phone',
    subtitle: 'Only the times, distance, vehicle and category of a confirmed trip sync.',
  },
  {
    icon: BatteryMedium,
    tone: 'info',
    title: 'Precise GPS only while driving',
    subtitle: Platform.select({
      android: 'While parked it waits in low power, shown by an ongoing notification.',
      default: 'While parked it waits in low power.',
    }),
  },
];

function PermissionFooter({ status: { accessProblem, canAsk }, isBlocked, onDone }) {
  const account = useAccount();
  const enable = useAction(async () => {
    if ((await enableAutoTrips(account)) !== null) return;
    showToast('Automatic trips are on.');
    onDone();
  });
  const openSettings = useAction(async () => {
    await setAutoTrips(account, true);
    await account.adapters.location.openSettings();
  });
  const decline = useAction(async () => {
    await setAutoTrips(account, false);
    onDone();
  });

  return (
    <Footer>
      {canAsk ? (
        <AppText variant="detail" color={colors.textSecondaryOnGrey} align="center">
          {`When your phone asks, allow precise location,\nthen choose “${ALWAYS_OPTION}”.`}
        </AppText>
      ) : (
        <Banner icon={MapPinOff} tone="warning">
          {ACCESS_PROBLEM_MESSAGES[accessProblem]}
        </Banner>
      )}
      <Button
        label={canAsk ? 'Continue' : 'Open Settings'}
        isLoading={enable.isRunning}
        onPress={() => (canAsk ? enable : openSettings).run()}
      />
      {isBlocked ? (
        <Button
          variant="neutralText"
          isCompact
          label="Leave automatic trips off"
          onPress={() => decline.run()}
        />
      ) : null}
    </Footer>
  );
}

/** Explains automatic trips before the system asks for the location, and holds their settings. */
export function AutoTripsScreen() {
  const leaveScreen = useLeaveScreen();
  const { status, isBlocked } = useAutoTrips();
  return (
    <Screen title="Automatic trips">
      <ScrollBody>
        {status?.accessProblem === null ? (
          <Card isList>
            <TripSettings />
          </Card>
        ) : null}
        <Card>
          <RoutePreview route={ILLUSTRATION_ROUTE} height={104} />
          <AppText role="heading" variant="title">
            Every drive, logged for you
          </AppText>
          <AppText variant="secondary" color={colors.textSecondaryOnGrey}>
            Kilomark uses your location to notice and measure your drives, even when the app is
            closed or not in use.
          </AppText>
        </Card>
        <FeatureList items={BENEFITS} />
        {status?.accessProblem ? (
          <Card isList>
            <TripSettings showsSwitch={false} />
          </Card>
        ) : null}
      </ScrollBody>
      {status?.accessProblem ? (
        <PermissionFooter status={status} isBlocked={isBlocked} onDone={leaveScreen} />
      ) : null}
    </Screen>
  );
}
