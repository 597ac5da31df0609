import { StyleSheet, View } from 'react-native';

import { radii, tones } from '../constants/theme';
import { AppText } from './AppText';

function getInitials(name) {
  const words = name.trim().split(/\s+/).slice(0, 2);
  return words.map(([firstCharacter]) => firstCharacter?.toUpperCase()).join('');
}

/** A person's initials on the tint of `tone`. */
export function Avatar({ name, tone = 'primary', size = 40 }) {
  const { text, tint } = tones[tone];
  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size, backgroundColor: tint }]}>
      <AppText variant={size > 40 ? 'title' : 'label'} color={text} maxFontSizeMultiplier={1}>
        {getInitials(name)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.round },
});
