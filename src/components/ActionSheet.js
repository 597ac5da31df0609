import { colors } from '../constants/theme';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

/**
 * A menu of `actions`, each false or `{ label, onPress }` with an optional `icon` or `leading`
 * element, `subtitle` and `isDestructive`.
 */
export function ActionSheet({ actions, ...sheetProps }) {
  function runAction(onPress) {
    sheetProps.onClose();
    onPress();
  }

  return (
    <Sheet {...sheetProps}>
      {actions.filter(Boolean).map(({ label, onPress, isDestructive, ...rowProps }, index) => (
        <ListRow
          key={label}
          {...rowProps}
          title={label}
          titleColor={isDestructive ? colors.primaryDark : undefined}
          trailing={null}
          hasDivider={index > 0}
          onPress={() => runAction(onPress)}
        />
      ))}
    </Sheet>
  );
}
