import { Text } from 'react-native';

import { colors, typography } from '../constants/theme';

const MAX_FONT_SCALE = 1.6;

/** All text of the app. `variant` is a key of the theme's `typography`. */
export function AppText({ variant = 'body', color = colors.text, align, style, ...props }) {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[typography[variant], { color, textAlign: align }, style]}
      {...props}
    />
  );
}
