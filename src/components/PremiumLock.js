import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Crown from 'lucide-react-native/icons/crown';
import { StyleSheet, View } from 'react-native';

import { colors, spacing, tones } from '../constants/theme';
import { AppText } from './AppText';
import { Badge } from './Badge';
import { Button } from './Button';
import { Card } from './Card';
import { IconTile } from './IconTile';
import { ScrollBody } from './ScrollBody';

/** Stands in for a Premium feature: what it offers, then the way to the Paywall. */
export function PremiumLock({ icon, illustration, title, message, benefits }) {
  const navigation = useNavigation();
  return (
    <ScrollBody>
      <Card style={styles.card}>
        {illustration ?? <IconTile icon={icon} tone="primary" size={64} />}
        <Badge icon={Crown} tone="warning" label="Premium" />
        <AppText role="heading" variant="title" align="center">
          {title}
        </AppText>
        <AppText color={colors.textSecondary} align="center">
          {message}
        </AppText>
        <View style={styles.benefits}>
          {benefits.map((benefit) => (
            <View key={benefit} style={styles.benefit}>
              <Check color={tones.success.text} size={20} />
              <AppText variant="secondary" style={styles.benefitText}>
                {benefit}
              </AppText>
            </View>
          ))}
          <Button
            label="See Premium"
            onPress={() => navigation.navigate('Paywall')}
            style={styles.button}
          />
        </View>
      </Card>
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', padding: spacing.xl },
  benefits: { alignSelf: 'stretch', gap: spacing.md, marginTop: spacing.sm },
  benefit: { flexDirection: 'row', gap: spacing.md },
  benefitText: { flex: 1 },
  button: { marginTop: spacing.md },
});
