import Calendar from 'lucide-react-native/icons/calendar';
import { useState } from 'react';

import { getPeriodRange, PERIOD_LABELS } from '../../../domain/periods';
import { EXPENSE_CATEGORY_LABELS } from '../../../domain/records';
import { Chip, ChipRow } from '../../components/Chip';
import { DateRangeFields } from '../../components/form/DateRangeFields';
import { OptionSheet, toOptions } from '../../components/OptionSheet';
import { EXPENSE_CATEGORY_ICONS } from '../../components/record/recordIcons';
import { useToday } from '../../context/AccountContext';
import { getKindGroupLabels } from '../../formatting/energyWording';

export const NO_FILTER = {
  kind: null,
  category: null,
  period: 'allTime',
  startDate: null,
  endDate: null,
};

export function HistoryFilters({ vehicle, filter, onChange }) {
  const today = useToday();
  const [isChoosingPeriod, setIsChoosingPeriod] = useState(false);
  const { kind, category, period } = filter;
  const kindOptions = [{ value: null, label: 'All' }, ...toOptions(getKindGroupLabels([vehicle]))];
  const changeFilter = (changes) => onChange({ ...filter, ...changes });

  function selectPeriod(newPeriod) {
    const range = newPeriod === 'custom' ? {} : getPeriodRange(newPeriod, today);
    changeFilter({ period: newPeriod, ...range });
  }

  return (
    <>
      <ChipRow>
        <Chip
          icon={Calendar}
          label={period === 'allTime' ? 'Date' : PERIOD_LABELS[period]}
          isSelected={period !== 'allTime'}
          onPress={() => setIsChoosingPeriod(true)}
        />
        {kindOptions.map(({ value, label }) => (
          <Chip
            key={label}
            label={label}
            isSelected={value === kind}
            onPress={() => changeFilter({ kind: value, category: null })}
          />
        ))}
      </ChipRow>
      {kind === 'expense' ? (
        <ChipRow>
          {toOptions(EXPENSE_CATEGORY_LABELS).map(({ value, label }) => (
            <Chip
              key={value}
              icon={EXPENSE_CATEGORY_ICONS[value]}
              label={label}
              isSelected={value === category}
              onPress={() => changeFilter({ category: value === category ? null : value })}
            />
          ))}
        </ChipRow>
      ) : null}
      {period === 'custom' ? <DateRangeFields range={filter} onChange={changeFilter} /> : null}
      <OptionSheet
        isOpen={isChoosingPeriod}
        title="Date"
        options={toOptions(PERIOD_LABELS)}
        value={period}
        onSelect={selectPeriod}
        onClose={() => setIsChoosingPeriod(false)}
      />
    </>
  );
}
