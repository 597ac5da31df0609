import { preventLineBreaks } from '../../../domain/formatting/records';
import { getFormatLabel } from '../../../domain/import/readSource';
import { StatRow, StatTile } from '../../components/StatTile';
import { useFormatter } from '../../context/AccountContext';
import { getEnergyWording } from '../../formatting/energyWording';
import { formatGroupedCount } from './ItemCounts';

const MONTH_FORMAT = { month: 'short', year: 'numeric' };

/** Shows the size of a file and its economy, which reveals a wrong unit at a glance. */
export function FileSummary({ format, records, economy }) {
  const formatter = useFormatter();
  const months = [records[0], records.at(-1)]
    .filter(Boolean)
    .map(({ date }) => preventLineBreaks(formatter.formatCalendarDate(date, MONTH_FORMAT)));
  return (
    <StatRow>
      <StatTile
        variant="dark"
        label={`Found in ${format === 'spreadsheet' ? 'your file' : getFormatLabel(format)}`}
        value={formatter.formatNumber(records.length)}
        unit={records.length === 1 ? 'record' : 'records'}
        caption={[...new Set(months)].join(' – ')}
      />
      {economy ? (
        <StatTile
          label="Consumption"
          value={formatter.formatEconomyValue(economy.average, economy.energyType)}
          unit={formatter.getEconomySymbol(economy.energyType)}
          caption={`Over ${formatGroupedCount(economy.intervals.length, getEnergyWording(economy.energyType).tank, formatter)}`}
        />
      ) : null}
    </StatRow>
  );
}
