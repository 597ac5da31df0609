import Gauge from 'lucide-react-native/icons/gauge';
import { useState } from 'react';

import { findDefaultPowerBand, listPowerBands } from '../../../domain/allowance/powerBands';
import { joinDetails } from '../../../domain/formatting/records';
import { formatCount } from '../../../domain/text';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { OptionSheet } from '../../components/OptionSheet';
import { VEHICLE_TYPE_ICONS } from '../../components/vehicle/vehicleOptions';

const describeVehicle = ({ plate, isFormer }) =>
  joinDetails(plate, isFormer && 'No longer in your Garage');

function toVehicleOption({ vehicle, trips }) {
  return {
    value: vehicle.key,
    label: vehicle.name,
    subtitle: joinDetails(describeVehicle(vehicle), formatCount(trips.length, 'business trip')),
    icon: VEHICLE_TYPE_ICONS[vehicle.type],
  };
}

function describePowerSource({ vehicle, powerBand }) {
  if (vehicle.fiscalPower === null) return 'Registration, field P.6';
  return powerBand === findDefaultPowerBand(vehicle)
    ? 'From the vehicle’s details'
    : `The vehicle’s details say ${vehicle.fiscalPower} CV`;
}

export function ReportOptions({ report, groups, onSelectVehicle, onSelectPowerBand }) {
  const { vehicle, powerBand } = report;
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);
  return (
    <Card isList>
      <ListRow
        aria-label={`Vehicle: ${vehicle.name}`}
        icon={VEHICLE_TYPE_ICONS[vehicle.type]}
        title={vehicle.name}
        subtitle={describeVehicle(vehicle)}
        onPress={groups.length > 1 ? () => setOpenSheet('vehicle') : undefined}
      />
      <ListRow
        icon={Gauge}
        title="Power band"
        subtitle={describePowerSource(report)}
        value={powerBand?.label ?? 'Choose'}
        hasDivider
        onPress={() => setOpenSheet('powerBand')}
      />
      <OptionSheet
        isOpen={openSheet === 'vehicle'}
        title="Vehicle"
        options={groups.map(toVehicleOption)}
        value={vehicle.key}
        onSelect={onSelectVehicle}
        onClose={closeSheet}
      />
      <OptionSheet
        isOpen={openSheet === 'powerBand'}
        title="Power band"
        options={listPowerBands(vehicle.type).map(({ id, label }) => ({ value: id, label }))}
        value={powerBand?.id}
        onSelect={onSelectPowerBand}
        onClose={closeSheet}
      />
    </Card>
  );
}
