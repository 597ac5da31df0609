import { TRIP_CATEGORY_LABELS } from '../../../domain/trips/trips';
import { toOptions } from '../../components/OptionSheet';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useAccount } from '../../context/AccountContext';
import { useAction } from '../../hooks/useAction';
import { setTripCategory } from '../../services/trips/tripEdits';

export const CATEGORY_OPTIONS = toOptions(TRIP_CATEGORY_LABELS);

/** Saves the category of `trip` as soon as it is pressed. */
export function CategoryControl({ trip }) {
  const account = useAccount();
  const save = useAction((category) => setTripCategory(account, trip.id, category));
  return (
    <SegmentedControl
      label="Category"
      options={CATEGORY_OPTIONS}
      value={trip.category}
      onChange={save.run}
    />
  );
}
