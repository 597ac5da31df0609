import { Text } from 'react-native';

import { colors, typography } from '../constants/theme';

const MAX_FONT_SCALE = 1.6;

// iOS scales the font but not the line height: in a frame lower than that, it shrinks to 4 points.
const FITTED_STYLE = { lineHeight: undefined };

/** All text of the app. `variant` is a key of the theme's `typography`. */
export function AppText({ variant = 'body', color = colors.text, align, style, ...props }) {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        typography[variant],
        { color, textAlign: align },
        style,
        props.adjustsFontSizeToFit && FITTED_STYLE,
      ]}
      {...props}
    />
  );
}
