import Truck from 'lucide-react-native/icons/truck';

import { joinDetails } from '../../../domain/formatting/records';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { StackedRow } from '../../components/StackedRow';
import { useFormatter } from '../../context/AccountContext';
import {
  describeAvailability,
  describeOpening,
  findMaxPowerKw,
  formatPlaceDistance,
  formatPower,
  formatProfessions,
} from '../../formatting/places';
import { FuelPrice } from './FuelPrice';
import { getPlaceIcon, getPlaceTitle, SEGMENTS } from './segments';

const MOBILE_BADGE = { icon: Truck, label: 'Mobile', tone: 'info' };

/** Returns the `details` that identify `place`, and a StackedRow's `value` and `badge`. */
function describePlace(place, { segment, connector }, formatter) {
  if (segment === 'stations') {
    return { details: [place.brand, place.isOpen === false && describeOpening(place).label] };
  }
  if (segment === 'professionals') {
    return { details: [formatProfessions(place)], badge: place.mobileService && MOBILE_BADGE };
  }
  const powerKw = findMaxPowerKw(place, connector);
  return {
    details: [place.isPublic === false ? 'Restricted' : place.operator],
    value: powerKw && formatPower(powerKw, formatter),
    badge: describeAvailability(place.availableCount, place.pointCount),
  };
}

export function PlaceRow({ place, filters, isCheapest = false, ...otherProps }) {
  const formatter = useFormatter();
  const { segment, fuel } = filters;
  const title = getPlaceTitle(place, segment);
  const { details, value, badge } = describePlace(place, filters, formatter);
  const distance = formatPlaceDistance(place, formatter);
  const detail = joinDetails(...details.filter((text) => text !== title));
  const street = place.address?.split(',')[0];
  const leading = <IconTile icon={getPlaceIcon(place, segment)} tone={SEGMENTS[segment].tone} />;
  const rowProps = { ...otherProps, leading, title };

  if (segment !== 'stations' || !fuel) {
    return (
      <StackedRow
        {...rowProps}
        value={value}
        subtitle={joinDetails(distance, street)}
        detail={detail}
        badge={badge}
      />
    );
  }
  return (
    <ListRow
      {...rowProps}
      subtitle={[joinDetails(distance, detail), street].filter(Boolean).join('\n')}
      trailing={<FuelPrice station={place} fuel={fuel} isCheapest={isCheapest} />}
    />
  );
}
