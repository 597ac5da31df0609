import { joinDetails } from '../../../domain/formatting/records';
import { getShortVehicleName } from '../../../domain/trips/suggestions';
import { TRIP_CATEGORY_LABELS } from '../../../domain/trips/trips';
import { StackedRow } from '../../components/StackedRow';
import { useFormatter, useToday, useVehicles } from '../../context/AccountContext';
import { describeTrip, formatTripDistance } from '../../formatting/trips';

const CATEGORY_TONES = { personal: 'neutral', business: 'info' };

function getVehicleLabel({ status, vehicleId, vehicleName }, vehicles) {
  if (status === 'pending') return null;
  const vehicle = vehicles.find(({ id }) => id === vehicleId);
  return vehicle ? getShortVehicleName(vehicle, vehicles) : vehicleName;
}

/** The other props are StackedRow's. */
export function TripRow({ trip, ...rowProps }) {
  const formatter = useFormatter();
  const vehicles = useVehicles();
  return (
    <StackedRow
      {...rowProps}
      {...describeTrip(trip, useToday(), formatter)}
      value={formatTripDistance(trip.distanceKm, formatter)}
      detail={joinDetails(getVehicleLabel(trip, vehicles), trip.purpose)}
      badge={{ label: TRIP_CATEGORY_LABELS[trip.category], tone: CATEGORY_TONES[trip.category] }}
    />
  );
}
