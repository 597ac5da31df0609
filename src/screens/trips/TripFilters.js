import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Chip, ChipRow } from '../../components/Chip';
import { OptionSheet } from '../../components/OptionSheet';
import { colors, spacing } from '../../constants/theme';
import { useFormatter, useToday } from '../../context/AccountContext';
import { listMonthOptions } from '../../formatting/trips';
import { CATEGORY_OPTIONS } from './CategoryControl';

/** Narrows the confirmed trips to the `category` and the `month` of `filter`. */
export function TripFilters({ filter, firstTripDate, hasResults, onChange }) {
  const formatter = useFormatter();
  const today = useToday();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { category, month } = filter;
  const monthLabel = month && formatter.formatMonth(month);

  return (
    <View style={styles.filters}>
      <ChipRow>
        <Chip
          icon={CalendarDays}
          label={month ? formatter.formatShortMonth(month) : 'Month'}
          aria-label={`Month: ${monthLabel ?? 'any'}`}
          isSelected={Boolean(month)}
          onPress={() => setIsSheetOpen(true)}
        />
        {CATEGORY_OPTIONS.map(({ value, label }) => (
          <Chip
            key={label}
            label={label}
            isSelected={value === category}
            onPress={() => onChange({ category: value === category ? undefined : value, month })}
          />
        ))}
      </ChipRow>
      {hasResults ? null : (
        <AppText color={colors.textSecondaryOnGrey} align="center" style={styles.noResults}>
          {`No ${category ?? 'confirmed'} trips ${month ? `in ${monthLabel}` : 'yet'}.`}
        </AppText>
      )}
      <OptionSheet
        isOpen={isSheetOpen}
        title="Month"
        options={[
          { value: undefined, label: 'Any month' },
          ...listMonthOptions(firstTripDate, today, formatter),
        ]}
        value={month}
        onSelect={(value) => onChange({ category, month: value })}
        onClose={() => setIsSheetOpen(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  filters: { paddingTop: spacing.xs },
  noResults: { paddingVertical: spacing.xxl },
});
