import { useNavigation } from '@react-navigation/native';
import Briefcase from 'lucide-react-native/icons/briefcase';
import { useState } from 'react';

import { createReport } from '../../../domain/allowance/report';
import { EmptyState } from '../../components/EmptyState';
import { ScrollBody } from '../../components/ScrollBody';
import { useAccount } from '../../context/AccountContext';
import { useAction } from '../../hooks/useAction';
import { savePowerBand } from '../../services/allowance/allowance';
import { PendingTripsNotice } from '../trips/PendingTripsNotice';
import { ExportFooter } from './ExportFooter';
import { ReportNotices } from './ReportNotices';
import { ReportOptions } from './ReportOptions';
import { ReportTripList } from './ReportTripList';
import { ScaleCard } from './ScaleCard';
import { TotalCard } from './TotalCard';

export function AllowanceYear({ year, scales, groups, powerBandIdsByVehicle, pendingTripCount }) {
  const account = useAccount();
  const navigation = useNavigation();
  const [vehicleKey, setVehicleKey] = useState(null);
  const selectPowerBand = useAction((key, id) => savePowerBand(account, key, id));
  const pendingTripsNotice = (
    <PendingTripsNotice tripCount={pendingTripCount}>
      Only confirmed trips count.
    </PendingTripsNotice>
  );

  if (groups.every(({ trips }) => trips.length === 0)) {
    return (
      <ScrollBody>
        {pendingTripsNotice}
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

  return (
    <>
      <ReportTripList trips={report.trips}>
        <TotalCard report={report} />
        <ReportOptions
          report={report}
          groups={groups}
          onSelectVehicle={setVehicleKey}
          onSelectPowerBand={(id) => selectPowerBand.run(key, id)}
        />
        {pendingTripsNotice}
        <ReportNotices report={report} hasScales={scales.length > 0} />
        {report.scale ? <ScaleCard report={report} /> : null}
      </ReportTripList>
      <ExportFooter report={report} />
    </>
  );
}
