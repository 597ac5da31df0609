import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import MapPin from 'lucide-react-native/icons/map-pin';
import PenLine from 'lucide-react-native/icons/pen-line';

import { formatCount } from '../../../domain/text';
import { isMissingPurpose } from '../../../domain/trips/classification';
import { Banner } from '../../components/Banner';

function MissingScaleNotice({ report: { year, powerBand }, hasScales }) {
  if (hasScales && !powerBand) {
    return <Banner icon={Info}>Choose the power band to see the allowance.</Banner>;
  }
  return (
    <Banner icon={CircleAlert} tone="danger" title={`No tax scale for ${year}`}>
      Kilomark doesn’t have {hasScales ? 'this power band’s' : 'that year’s'} rates, so the report
      can’t be exported.
    </Banner>
  );
}

function MissingPurposeNotice({ report: { year, trips } }) {
  const navigation = useNavigation();
  const tripIds = trips.filter(isMissingPurpose).map(({ id }) => id);
  return (
    <Banner
      icon={PenLine}
      tone="warning"
      title={`${formatCount(tripIds.length, 'trip')} without a purpose`}
      action={{
        label: 'Add',
        onPress: () => navigation.navigate('TripPurposes', { year, tripIds }),
      }}
    >
      The tax office may ask for it.
    </Banner>
  );
}

/** Opens the trip rather than its editor: naming its end also completes the other trips there. */
function MissingDestinationNotice({ trips }) {
  const navigation = useNavigation();
  const incompleteTrips = trips.filter(({ destination }) => destination === '');
  if (incompleteTrips.length === 0) return null;
  const openLatestTrip = () => navigation.navigate('Trip', { tripId: incompleteTrips.at(-1).id });
  return (
    <Banner
      icon={MapPin}
      tone="warning"
      title={`${formatCount(incompleteTrips.length, 'trip')} without a destination`}
      action={{ label: 'Add', onPress: openLatestTrip }}
    >
      Your report has a column for it.
    </Banner>
  );
}

/** What keeps the report from being complete or exported. */
export function ReportNotices({ report, hasScales }) {
  return (
    <>
      {report.scale ? null : <MissingScaleNotice report={report} hasScales={hasScales} />}
      {report.trips.some(isMissingPurpose) ? (
        <MissingPurposeNotice report={report} />
      ) : (
        <MissingDestinationNotice trips={report.trips} />
      )}
      {report.vehicle.type === 'commercial' ? (
        <Banner icon={Info}>
          The car scale is used for this van. Whether a van qualifies depends on your tax status:
          check before you declare it.
        </Banner>
      ) : null}
    </>
  );
}
