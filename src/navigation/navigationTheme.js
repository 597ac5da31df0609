import { DefaultTheme } from '@react-navigation/native';

import { colors } from '../constants/theme';

export const navigationTheme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: colors.primary, background: colors.screen },
};
