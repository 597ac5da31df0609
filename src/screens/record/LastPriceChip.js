import History from 'lucide-react-native/icons/history';

import { Chip, ChipGroup } from '../../components/Chip';
import { useFormatter } from '../../context/AccountContext';
import { useHistory } from '../../hooks/useHistory';
import { getLastPriceChanges } from './figureChanges';

/** Offers the price of the latest charge, since charging at home has a tariff and no receipt. */
export function LastPriceChip({ editor: { vehicle, formValues, setValues } }) {
  const formatter = useFormatter();
  const { data } = useHistory(vehicle.id, { kind: 'fuel' });
  const lastCharge = data?.pages[0].records.find(
    ({ energyType, currency, amountMinor, quantity }) =>
      energyType === formValues.energyType &&
      currency === formValues.currency &&
      amountMinor > 0 &&
      quantity > 0,
  );
  if (!lastCharge) return null;
  return (
    <ChipGroup>
      <Chip
        icon={History}
        label={`Use last price: ${formatter.formatUnitPrice(lastCharge)}`}
        onPress={() => setValues(getLastPriceChanges(formValues, lastCharge, formatter))}
      />
    </ChipGroup>
  );
}
