import { useState } from 'react';

import { getYearRange } from '../../../domain/dates';
import { formatCount } from '../../../domain/text';
import { classifyTrip, isMissingPurpose } from '../../../domain/trips/classification';
import { Button } from '../../components/Button';
import { Footer } from '../../components/Footer';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { useAccount } from '../../context/AccountContext';
import { showToast } from '../../feedback/toast';
import { useAction } from '../../hooks/useAction';
import { useLeaveScreen } from '../../hooks/useLeaveScreen';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { setTripPurpose } from '../../services/trips/tripPurposes';
import { listConfirmedTrips } from '../../services/trips/tripQueries';
import { PurposeChips } from './PurposeChips';
import { TripSelectionList, useTripSelection } from './TripSelection';

function PurposeSelection({ trips }) {
  const account = useAccount();
  const leaveScreen = useLeaveScreen();
  const selection = useTripSelection(trips);
  const [purpose, setPurpose] = useState('');
  const tripIds = selection.selectedTrips.map(({ id }) => id);
  const subject = formatCount(tripIds.length, 'trip');

  const save = useAction(async () => {
    await setTripPurpose(account, tripIds, purpose);
    showToast(`Purpose added to ${subject}.`);
    setPurpose('');
    if (selection.isComplete) leaveScreen();
  });

  return (
    <>
      <TripSelectionList
        selection={selection}
        previewTrip={(trip) => classifyTrip(trip, { purpose })}
      />
      <Footer>
        <PurposeChips value={purpose} onChange={setPurpose} />
        <Button
          label={tripIds.length > 0 ? `Add to ${subject}` : 'Select trips'}
          disabled={purpose === '' || tripIds.length === 0}
          onPress={() => save.run()}
        />
      </Footer>
    </>
  );
}

/** Params: the `tripIds` of business trips of one `year`. Lists those that still lack a purpose. */
export function TripPurposesScreen({ route }) {
  const { year, tripIds } = route.params;
  const query = useLocalQuery(['tripsWithoutPurpose', year, tripIds], async (account) => {
    const requestedIds = new Set(tripIds);
    const trips = await listConfirmedTrips(account, getYearRange(year));
    return trips.filter((trip) => requestedIds.has(trip.id) && isMissingPurpose(trip));
  });
  return (
    <Screen title="Add purposes" subtitle={`Business trips of ${year}`}>
      <QueryState query={query}>{(trips) => <PurposeSelection trips={trips} />}</QueryState>
    </Screen>
  );
}
