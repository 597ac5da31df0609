import { joinDetails } from '../../../../domain/formatting/records';
import { CONNECTOR_LABELS } from '../../../../domain/map/connectors';
import { Badge } from '../../../components/Badge';
import { DetailRows } from '../../../components/DetailRows';
import { ListRow } from '../../../components/ListRow';
import { useFormatter } from '../../../context/AccountContext';
import { describeAvailability, formatOpeningHours, formatPower } from '../../../formatting/places';
import { DetailSection } from './DetailSection';

export function ChargePointDetails({ place }) {
  const formatter = useFormatter();
  const rows = [
    { label: 'Operator', value: place.operator },
    { label: 'Price', value: place.isFree ? 'Free' : place.pricing },
    { label: 'Payment', value: place.acceptsCard && 'Bank card accepted' },
    { label: 'Hours', value: formatOpeningHours(place) },
  ];
  return (
    <DetailSection title="Charging points">
      {place.connectors.map(({ type, maxKw, count, available }, index) => (
        <ListRow
          key={`${type}|${maxKw}`}
          title={joinDetails(CONNECTOR_LABELS[type], maxKw && formatPower(maxKw, formatter))}
          subtitle={joinDetails(
            maxKw === null && 'Power unknown',
            available === null && 'Availability unknown',
          )}
          trailing={<Badge {...describeAvailability(available, count)} />}
          hasDivider={index > 0}
        />
      ))}
      {place.connectors.length === 0 ? <ListRow title="Connectors unknown" /> : null}
      <DetailRows rows={rows} hasTopDivider />
    </DetailSection>
  );
}
