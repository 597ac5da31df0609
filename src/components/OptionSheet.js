import Check from 'lucide-react-native/icons/check';

import { colors } from '../constants/theme';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

/** Chooses one of `options`, each `{ value, label }` with an optional `subtitle` and `icon`. */
export function OptionSheet({ options, value, onSelect, ...sheetProps }) {
  function selectOption(option) {
    sheetProps.onClose();
    onSelect(option.value);
  }

  return (
    <Sheet {...sheetProps}>
      {options.map((option, index) => (
        <ListRow
          key={String(option.value)}
          role="radio"
          aria-checked={option.value === value}
          icon={option.icon}
          title={option.label}
          subtitle={option.subtitle}
          trailing={option.value === value ? <Check color={colors.primary} size={20} /> : null}
          hasDivider={index > 0}
          onPress={() => selectOption(option)}
        />
      ))}
    </Sheet>
  );
}

/** Converts a map of labels by value, such as RECORD_KIND_LABELS, to `options`. */
export function toOptions(labelsByValue) {
  return Object.entries(labelsByValue).map(([value, label]) => ({ value, label }));
}
