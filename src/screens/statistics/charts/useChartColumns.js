import { useState } from 'react';

import { useFormatter } from '../../../context/AccountContext';

function toYearColumn({ key }) {
  return { key, label: key, name: key, shortName: key, year: null, ordinal: Number(key) };
}

function toMonthColumn({ key, startDate }, formatter) {
  return {
    key,
    label: formatter.formatShortMonth(key),
    name: formatter.formatMonth(key),
    shortName: formatter.formatCalendarDate(startDate, { month: 'short', year: 'numeric' }),
    year: key.slice(0, 4),
    ordinal: Number(key.slice(5)) - 1,
  };
}

/** Returns the `columns`, `selectedIndex` and `onSelect` props of a chart of `statistics`. */
export function useChartColumns({ unit, buckets }) {
  const formatter = useFormatter();
  // Holding the key, not the index, keeps the selection valid when the range changes.
  const [selectedKey, setSelectedKey] = useState(null);
  const toColumn = unit === 'year' ? toYearColumn : toMonthColumn;
  const index = buckets.findIndex(({ key }) => key === selectedKey);
  return {
    columns: buckets.map((bucket) => toColumn(bucket, formatter)),
    selectedIndex: index === -1 ? null : index,
    onSelect: (newIndex) => setSelectedKey(newIndex === null ? null : buckets[newIndex].key),
  };
}
