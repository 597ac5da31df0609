import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';

import { Button } from '../../../components/Button';
import { OptionSheet } from '../../../components/OptionSheet';
import { toVehicleOptions } from '../../../components/vehicle/vehicleOptions';
import { useVehicles } from '../../../context/AccountContext';

/** Absent unless the user can write to a vehicle for which `createDraft(vehicle)` is not null. */
export function LogRecordButton({ label, createDraft, onAddRecord }) {
  const vehicles = useVehicles().filter(
    (vehicle) => vehicle.access.canWrite && createDraft(vehicle) !== null,
  );
  const [isChoosing, setIsChoosing] = useState(false);
  if (vehicles.length === 0) return null;

  function selectVehicle(vehicleId) {
    const vehicle = vehicles.find(({ id }) => id === vehicleId);
    onAddRecord(vehicle, createDraft(vehicle));
  }

  return (
    <>
      <Button
        variant="secondary"
        icon={Plus}
        label={label}
        onPress={() => (vehicles.length > 1 ? setIsChoosing(true) : selectVehicle(vehicles[0].id))}
      />
      <OptionSheet
        title="For which vehicle?"
        options={toVehicleOptions(vehicles)}
        isOpen={isChoosing}
        onSelect={selectVehicle}
        onClose={() => setIsChoosing(false)}
      />
    </>
  );
}
