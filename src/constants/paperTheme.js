import { MD3LightTheme } from 'react-native-paper';

import { colors } from './theme';

/** React Native Paper's theme in Kilomark's colours, with none of its default purple. */
export const paperTheme = {
  ...MD3LightTheme,
  colors: {
    ...MD3LightTheme.colors,
    primary: colors.primary,
    onPrimary: colors.onPrimary,
    primaryContainer: colors.primaryTint,
    onPrimaryContainer: colors.primaryDark,
    secondary: colors.textLabel,
    secondaryContainer: colors.primaryTint,
    onSecondaryContainer: colors.primaryDark,
    background: colors.screen,
    surface: colors.card,
    surfaceVariant: colors.border,
    onSurface: colors.text,
    onSurfaceVariant: colors.textSecondary,
    surfaceDisabled: colors.border,
    onSurfaceDisabled: colors.textSecondary,
    outline: colors.borderStrong,
    outlineVariant: colors.border,
    error: colors.primaryDark,
  },
};
