import Truck from 'lucide-react-native/icons/truck';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { spacing } from '../../constants/theme';
import { useFormatter } from '../../context/AccountContext';
import {
  describeAvailability,
  describeOpening,
  findMaxPowerKw,
  formatPlaceDistance,
  formatPower,
  formatProfessions,
} from '../../formatting/places';
import { joinDetails } from '../../../domain/formatting/records';
import { FuelPrice } from './FuelPrice';
import { getPlaceIcon, getPlaceTitle, SEGMENTS } from './segments';

function ChargingSummary({ place, connector }) {
  const formatter = useFormatter();
  const powerKw = findMaxPowerKw(place, connector);
  const { label, tone } = describeAvailability(place.availableCount, place.pointCount);
  return (
    <View style={styles.summary}>
      {powerKw ? <AppText variant="bodyStrong">{formatPower(powerKw, formatter)}</AppText> : null}
      <Badge label={label} tone={tone} />
    </View>
  );
}

function describeRow(place, { segment, fuel, connector }, isCheapest) {
  if (segment === 'stations') {
    return {
      details: [place.brand, place.isOpen === false && describeOpening(place).label],
      trailing: fuel ? (
        <FuelPrice station={place} fuel={fuel} isCheapest={isCheapest} />
      ) : undefined,
    };
  }
  if (segment === 'chargePoints') {
    return {
      details: [place.isPublic === false ? 'Restricted' : place.operator],
      trailing: <ChargingSummary place={place} connector={connector} />,
    };
  }
  return {
    details: [formatProfessions(place)],
    trailing: place.mobileService ? <Badge icon={Truck} label="Mobile" tone="info" /> : undefined,
  };
}

export function PlaceRow({ place, filters, isCheapest = false, ...rowProps }) {
  const formatter = useFormatter();
  const { segment } = filters;
  const title = getPlaceTitle(place, segment);
  const { details, trailing } = describeRow(place, filters, isCheapest);
  const summary = joinDetails(
    formatPlaceDistance(place, formatter),
    ...details.filter((detail) => detail !== title),
  );
  const street = place.address?.split(',')[0];

  return (
    <ListRow
      {...rowProps}
      leading={<IconTile icon={getPlaceIcon(place, segment)} tone={SEGMENTS[segment].tone} />}
      title={title}
      subtitle={[summary, street].filter(Boolean).join('\n')}
      trailing={trailing}
    />
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'flex-end', gap: spacing.xs },
});
