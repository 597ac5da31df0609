import { StyleSheet } from 'react-native';
import { Button as PaperButton } from 'react-native-paper';

import { colors, radii, sizes, spacing, typography } from '../constants/theme';

const VARIANTS = {
  primary: { mode: 'contained', buttonColor: colors.primary, textColor: colors.onPrimary },
  secondary: { mode: 'outlined', buttonColor: colors.card, textColor: colors.textLabel },
  dark: { mode: 'contained', buttonColor: colors.dark, textColor: colors.onDark },
  text: { mode: 'text', textColor: colors.primaryDark },
  neutralText: { mode: 'text', textColor: colors.textSecondaryOnGrey },
};

// Paper gives the icon a negative margin that depends on the mode.
const LABEL_MARGINS_AFTER_ICON = { contained: spacing.xl, outlined: spacing.xl, text: spacing.lg };

// Every variant has the outlined one's border, so that buttons in a row are equally high.
const BORDER_WIDTH = 1;

/** `variant` is 'primary', 'secondary', 'dark', 'text' or 'neutralText'; `icon` is a Lucide icon. */
export function Button({ label, variant = 'primary', icon: Icon, isCompact, isLoading, ...props }) {
  return (
    <PaperButton
      {...VARIANTS[variant]}
      {...props}
      loading={isLoading}
      icon={Icon && (({ color }) => <Icon color={color} size={18} />)}
      maxFontSizeMultiplier={1.4}
      style={[styles.button, props.style]}
      contentStyle={[styles.content, isCompact && styles.compactContent]}
      labelStyle={[
        styles.label,
        isCompact && typography.label,
        (Icon || isLoading) && { marginLeft: LABEL_MARGINS_AFTER_ICON[VARIANTS[variant].mode] },
      ]}
    >
      {label}
    </PaperButton>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: radii.control, borderWidth: BORDER_WIDTH },
  content: { minHeight: sizes.control - 2 * BORDER_WIDTH },
  compactContent: { minHeight: sizes.touchTarget },
  label: { ...typography.bodyStrong, letterSpacing: 0, marginHorizontal: spacing.md },
});
