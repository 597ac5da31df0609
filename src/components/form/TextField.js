import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { colors, fontSizes, spacing } from '../../constants/theme';
import { AppText } from '../AppText';
import { Field, getFrameStyle } from './Field';

/** A labelled text input with an optional `unit`. The other props are Field's and TextInput's. */
export function TextField({
  label,
  hint,
  error,
  confidence,
  unit,
  isDerived,
  style,
  onFocus,
  onBlur,
  ...inputProps
}) {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label={label} hint={hint} error={error} confidence={confidence} style={style}>
      <View style={getFrameStyle({ error, confidence, isFocused, isDerived })}>
        <TextInput
          aria-label={label}
          accessibilityHint={error || hint}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.primary}
          maxFontSizeMultiplier={1.4}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline]}
        />
        {unit ? (
          <AppText variant="detail" color={colors.textSecondary}>
            {unit}
          </AppText>
        ) : null}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    fontSize: fontSizes.md,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
});

export const INPUT_STYLE = styles.input;
