import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState } from 'react';

import { sumBy } from '../../../domain/numbers';
import { formatCount } from '../../../domain/text';
import { classifyTrip, isMissingPurpose } from '../../../domain/trips/classification';
import { AppText } from '../../components/AppText';
import { EmptyState } from '../../components/EmptyState';
import { Footer } from '../../components/Footer';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { colors } from '../../constants/theme';
import { useFormatter } from '../../context/AccountContext';
import { formatTripDistance } from '../../formatting/trips';
import { useLeaveScreen } from '../../hooks/useLeaveScreen';
import { usePendingTrips } from '../../hooks/useTrips';
import { CATEGORY_OPTIONS } from './CategoryControl';
import { PurposeChips } from './PurposeChips';
import { TripSelectionList, useTripSelection } from './TripSelection';
import { useConfirmTrips } from './useTripActions';
import { VehicleButtons } from './VehicleButtons';

const BULK_CATEGORY_OPTIONS = [{ value: null, label: 'As shown' }, ...CATEGORY_OPTIONS];
const NO_CLASSIFICATION = { category: null, purpose: '' };

function ConfirmFooter({ trips, classification, onChange, onConfirmed }) {
  const formatter = useFormatter();
  const confirm = useConfirmTrips(onConfirmed);
  if (trips.length === 0) return null;

  const { category, purpose } = classification;
  const distanceKm = sumBy(trips, (trip) => trip.distanceKm);
  const needsPurpose = trips.some((trip) => isMissingPurpose(classifyTrip(trip, { category })));
  return (
    <Footer>
      <AppText variant="label" color={colors.textLabel}>
        {`Confirm ${formatCount(trips.length, 'trip')} · ${formatTripDistance(distanceKm, formatter)}`}
      </AppText>
      <SegmentedControl
        label="Category"
        options={BULK_CATEGORY_OPTIONS}
        value={category}
        onChange={(value) => onChange({ category: value, purpose })}
      />
      {needsPurpose ? (
        <PurposeChips
          value={purpose}
          onChange={(value) => onChange({ category, purpose: value })}
        />
      ) : null}
      <VehicleButtons onSelect={(vehicle) => confirm.run(trips, { ...classification, vehicle })} />
    </Footer>
  );
}

function PendingTripSelection({ trips }) {
  const leaveScreen = useLeaveScreen();
  const selection = useTripSelection(trips);
  const [classification, setClassification] = useState(NO_CLASSIFICATION);

  function finishConfirming() {
    if (selection.isComplete) {
      leaveScreen();
      return;
    }
    // The trips that were left out are next, and differ from those just confirmed.
    selection.selectTrips(trips);
    setClassification(NO_CLASSIFICATION);
  }

  if (trips.length === 0) {
    return (
      <EmptyState
        icon={CircleCheck}
        tone="success"
        title="All caught up"
        message="Every trip is confirmed."
      />
    );
  }
  return (
    <>
      <TripSelectionList
        selection={selection}
        previewTrip={(trip) => classifyTrip(trip, classification)}
      />
      <ConfirmFooter
        trips={selection.selectedTrips}
        classification={classification}
        onChange={setClassification}
        onConfirmed={finishConfirming}
      />
    </>
  );
}

export function ConfirmTripsScreen() {
  const query = usePendingTrips();
  return (
    <Screen title="Confirm several trips">
      <QueryState query={query}>{(trips) => <PendingTripSelection trips={trips} />}</QueryState>
    </Screen>
  );
}
