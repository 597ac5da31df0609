import { STATION_FUELS, STATION_SERVICE_LABELS } from '../../../../domain/map/fuels';
import { ListRow } from '../../../components/ListRow';
import { PRICE_NOT_AVAILABLE } from '../../../formatting/places';
import { FuelPrice } from '../FuelPrice';
import { DetailSection, LabelSection } from './DetailSection';

export function StationDetails({ place: station }) {
  const fuels = Object.keys(STATION_FUELS).filter(
    (fuel) => station.prices[fuel] !== null || station.shortages.includes(fuel),
  );
  return (
    <>
      <DetailSection title="Prices per litre">
        {fuels.map((fuel, index) => (
          <ListRow
            key={fuel}
            title={STATION_FUELS[fuel].label}
            trailing={<FuelPrice station={station} fuel={fuel} isInline />}
            hasDivider={index > 0}
          />
        ))}
        {fuels.length === 0 ? (
          <ListRow
            title={PRICE_NOT_AVAILABLE}
            subtitle="This station hasn’t published any price."
          />
        ) : null}
      </DetailSection>
      <LabelSection
        title="Services"
        labels={station.services.map((service) => STATION_SERVICE_LABELS[service])}
      />
    </>
  );
}
