import { EXPENSE_CATEGORY_LABELS } from '../../../domain/records';
import { Chip, ChipGroup } from '../Chip';
import { Field } from '../form/Field';
import { toOptions } from '../OptionSheet';
import { EXPENSE_CATEGORY_ICONS } from './recordIcons';

export function CategoryField({ value, onChange }) {
  return (
    <Field label="Category">
      <ChipGroup>
        {toOptions(EXPENSE_CATEGORY_LABELS).map((option) => (
          <Chip
            key={option.value}
            icon={EXPENSE_CATEGORY_ICONS[option.value]}
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </ChipGroup>
    </Field>
  );
}
