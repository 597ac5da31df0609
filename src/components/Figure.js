import { colors } from '../constants/theme';
import { AppText } from './AppText';

/** A large number with its small unit. */
export function Figure({ value, unit, color, unitColor = colors.textSecondary, ...props }) {
  return (
    <AppText variant="figure" color={color} numberOfLines={1} adjustsFontSizeToFit {...props}>
      {value}
      {unit ? (
        <AppText variant="unit" color={unitColor}>
          {` ${unit}`}
        </AppText>
      ) : null}
    </AppText>
  );
}
