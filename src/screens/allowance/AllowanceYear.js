import { useNavigation } from '@react-navigation/native';
import Briefcase from 'lucide-react-native/icons/briefcase';
import { useState } from 'react';

import { createReport } from '../../../domain/allowance/report';
import { EmptyState } from '../../components/EmptyState';
import { ScrollBody } from '../../components/ScrollBody';
import { ExportFooter } from './ExportFooter';
import { PendingTripsNotice, ReportNotices } from './notices';
import { ReportOptions } from './ReportOptions';
import { ScaleCard } from './ScaleCard';
import { TotalCard } from './TotalCard';
import { TripList } from './TripList';

export function AllowanceYear({ year, scales, groups, pendingTripCount }) {
  const navigation = useNavigation();
  const [vehicleKey, setVehicleKey] = useState(null);
  const [powerBandIdsByVehicle, setPowerBandIdsByVehicle] = useState({});

  if (groups.every(({ trips }) => trips.length === 0)) {
    return (
      <ScrollBody>
        <PendingTripsNotice tripCount={pendingTripCount} />
        <EmptyState
          icon={Briefcase}
          title={`No business trips in ${year}`}
          message="Confirm a trip as business, or add one by hand, and it counts here."
          action={{ label: 'Open Trips', onPress: () => navigation.navigate('Trips') }}
        />
      </ScrollBody>
    );
  }

  const group = groups.find(({ vehicle }) => vehicle.key === vehicleKey) ?? groups[0];
  const { key } = group.vehicle;
  const report = createReport(group, { year, scales, powerBandId: powerBandIdsByVehicle[key] });
  const selectPowerBand = (id) => setPowerBandIdsByVehicle({ ...powerBandIdsByVehicle, [key]: id });

  return (
    <>
      <TripList trips={report.trips}>
        <TotalCard report={report} />
        <ReportOptions
          report={report}
          groups={groups}
          onSelectVehicle={setVehicleKey}
          onSelectPowerBand={selectPowerBand}
        />
        <PendingTripsNotice tripCount={pendingTripCount} />
        <ReportNotices report={report} hasScales={scales.length > 0} />
        {report.scale ? <ScaleCard report={report} /> : null}
      </TripList>
      <ExportFooter report={report} />
    </>
  );
}
