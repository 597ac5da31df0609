import { DateField } from './DateField';
import { FIELD_IN_ROW, FieldRow } from './Field';

/** Edits a `range` of `{ startDate, endDate }`; either end may be null. */
export function DateRangeFields({ range, onChange }) {
  return (
    <FieldRow>
      <DateField
        label="From"
        value={range.startDate}
        maxDate={range.endDate}
        onChange={(startDate) => onChange({ ...range, startDate })}
        style={FIELD_IN_ROW}
      />
      <DateField
        label="To"
        value={range.endDate}
        minDate={range.startDate}
        onChange={(endDate) => onChange({ ...range, endDate })}
        style={FIELD_IN_ROW}
      />
    </FieldRow>
  );
}
