import { LinearGradient } from 'expo-linear-gradient';
import Crown from 'lucide-react-native/icons/crown';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { colors, radii, spacing } from '../../constants/theme';
import { usePlanDescription } from './usePlanDescription';

export function PaywallHero({ title }) {
  const planDescription = usePlanDescription();
  return (
    <LinearGradient colors={[colors.dark, colors.text]} style={styles.hero}>
      <View style={styles.disc}>
        <Crown color={colors.text} size={26} />
      </View>
      <View style={styles.texts}>
        <AppText role="heading" variant="title" color={colors.onDark}>
          {title}
        </AppText>
        <AppText variant="secondary" color={colors.onDarkSecondary}>
          {planDescription}
        </AppText>
      </View>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    padding: spacing.lg,
    borderRadius: radii.card,
  },
  disc: { padding: spacing.md, borderRadius: radii.round, backgroundColor: colors.brandYellow },
  texts: { flex: 1, gap: 2 },
});
