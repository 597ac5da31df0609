import ChevronDown from 'lucide-react-native/icons/chevron-down';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { CONNECTOR_LABELS } from '../../../domain/map/connectors';
import { STATION_FUELS } from '../../../domain/map/fuels';
import { PROFESSION_LABELS, SPECIALTY_LABELS } from '../../../domain/map/professions';
import { Chip, ChipRow } from '../../components/Chip';
import { OptionSheet, toOptions } from '../../components/OptionSheet';
import { SegmentedControl } from '../../components/SegmentedControl';
import { colors, spacing } from '../../constants/theme';
import { PROFESSION_ICONS, SEGMENTS } from './segments';

const listLabelledOptions = (items) =>
  Object.entries(items).map(([value, { label }]) => ({ value, label }));

const ALL_OPTION = { value: null, label: 'All' };
const SEGMENT_OPTIONS = listLabelledOptions(SEGMENTS);
const CHIP_FILTERS = {
  stations: { name: 'fuel', options: [ALL_OPTION, ...listLabelledOptions(STATION_FUELS)] },
  chargePoints: { name: 'connector', options: [ALL_OPTION, ...toOptions(CONNECTOR_LABELS)] },
};
const PROFESSIONAL_FILTERS = [
  {
    name: 'profession',
    title: 'Profession',
    options: [
      { ...ALL_OPTION, icon: LayoutGrid },
      ...toOptions(PROFESSION_LABELS).map((option) => ({
        ...option,
        icon: PROFESSION_ICONS[option.value],
      })),
    ],
  },
  { name: 'specialty', title: 'Specialty', options: [ALL_OPTION, ...toOptions(SPECIALTY_LABELS)] },
];

function MenuChip({ title, options, value, onSelect }) {
  const [isOpen, setIsOpen] = useState(false);
  const { label } = options.find((option) => option.value === value);
  return (
    <>
      <Chip
        icon={ChevronDown}
        label={value === null ? title : label}
        aria-label={`${title}: ${label}`}
        isSelected={value !== null}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        title={title}
        options={options}
        value={value}
        isOpen={isOpen}
        onSelect={onSelect}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

function FilterChips({ filters, onChange }) {
  if (filters.segment === 'professionals') {
    return PROFESSIONAL_FILTERS.map(({ name, ...menu }) => (
      <MenuChip
        key={name}
        {...menu}
        value={filters[name]}
        onSelect={(value) => onChange({ [name]: value })}
      />
    ));
  }
  const { name, options } = CHIP_FILTERS[filters.segment];
  return options.map(({ value, label }) => (
    <Chip
      key={label}
      label={label}
      isSelected={filters[name] === value}
      onPress={() => onChange({ [name]: value })}
    />
  ));
}

export function FilterBar({ filters, onChange }) {
  return (
    <View style={styles.bar}>
      <SegmentedControl
        label="Places to show"
        options={SEGMENT_OPTIONS}
        value={filters.segment}
        onChange={(segment) => onChange({ segment })}
      />
      <ChipRow key={filters.segment}>
        <FilterChips filters={filters} onChange={onChange} />
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.card,
  },
});
