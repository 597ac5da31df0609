import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { StyleSheet } from 'react-native';

import { colors } from '../../constants/theme';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';
import { Field, getFrameStyle } from './Field';

/** A field that shows `text`, or its `placeholder`, and opens a picker. */
export function PressableField({
  text,
  placeholder,
  icon: Icon = ChevronDown,
  onPress,
  ...fieldProps
}) {
  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}: ${text ?? placeholder}`}
        accessibilityHint={fieldProps.error || fieldProps.hint}
        onPress={onPress}
        style={getFrameStyle(fieldProps)}
      >
        <AppText
          color={text ? colors.text : colors.textSecondary}
          numberOfLines={1}
          style={styles.text}
        >
          {text ?? placeholder}
        </AppText>
        <Icon color={colors.textSecondary} size={18} />
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
});
