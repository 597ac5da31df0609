import CarFront from 'lucide-react-native/icons/car-front';
import Warehouse from 'lucide-react-native/icons/warehouse';
import { useState } from 'react';

import { getVehicleName } from '../../../domain/vehicles';
import { useVehicle, useVehicles } from '../../context/AccountContext';
import { OptionSheet } from '../OptionSheet';
import { toVehicleOptions } from './vehicleOptions';

const ALL_VEHICLES_OPTION = { value: null, label: 'All vehicles', icon: Warehouse };

/**
 * Narrows a screen to one vehicle or all. Returns the chosen `vehicleId` (null for all), the matching
 * `vehicles`, the header's `label` and `action`, and the `sheet` element to render.
 */
export function useVehicleFilter() {
  const allVehicles = useVehicles();
  const [chosenId, setChosenId] = useState(null);
  const [isOpen, setIsOpen] = useState(false);
  const vehicle = useVehicle(chosenId);
  const vehicleId = vehicle?.id ?? null;
  const vehicles = vehicle ? [vehicle] : allVehicles;
  return {
    vehicleId,
    vehicles,
    label: vehicles.length > 1 ? ALL_VEHICLES_OPTION.label : vehicles.map(getVehicleName)[0],
    action: allVehicles.length > 1 && {
      icon: CarFront,
      label: 'Choose vehicle',
      onPress: () => setIsOpen(true),
    },
    sheet: (
      <OptionSheet
        isOpen={isOpen}
        title="Vehicle"
        options={[ALL_VEHICLES_OPTION, ...toVehicleOptions(allVehicles)]}
        value={vehicleId}
        onSelect={setChosenId}
        onClose={() => setIsOpen(false)}
      />
    ),
  };
}
