import Svg, { Path, Rect } from 'react-native-svg';

import { colors } from '../../constants/theme';

/** The Kilomark mark, a French kilometre marker, for a red background. */
export function Logo({ size }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 80 80" aria-hidden>
      <Path d="M13 29a27 27 0 0 1 54 0z" fill={colors.brandYellow} />
      <Rect x="13" y="29" width="54" height="43" fill={colors.onPrimary} />
      <Rect x="5" y="71" width="70" height="7" rx="3.5" fill={colors.onPrimary} />
      <Path
        d="M25 40v19M34 47l-8 6.5M29 51.5l6 7.5M40.5 59V47.5M40.5 52c0-6 8-6 8 0v7M48.5 52c0-6 8-6 8 0v7"
        stroke={colors.primary}
        strokeWidth="3.6"
        strokeLinecap="round"
        strokeLinejoin="round"
        fill="none"
      />
    </Svg>
  );
}
