import Car from 'lucide-react-native/icons/car';
import Motorbike from 'lucide-react-native/icons/motorbike';
import Van from 'lucide-react-native/icons/van';

import { getVehicleName } from '../../../domain/vehicles';

export const VEHICLE_TYPE_ICONS = { car: Car, motorcycle: Motorbike, commercial: Van };

/** Converts `vehicles` to the `options` of an OptionSheet or a SelectField. */
export function toVehicleOptions(vehicles) {
  return vehicles.map((vehicle) => ({
    value: vehicle.id,
    label: getVehicleName(vehicle),
    subtitle: vehicle.plate,
    icon: VEHICLE_TYPE_ICONS[vehicle.type],
  }));
}
