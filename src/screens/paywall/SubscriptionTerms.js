import { Platform, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { colors } from '../../constants/theme';
import { useLegalLinks } from '../../hooks/useLegalLinks';

const RENEWAL_TERMS = Platform.select({
  android:
    'Payment is charged to your Google Play account. The subscription renews automatically, for the same period and price, unless you cancel it before the renewal date under Subscriptions in Google Play.',
  default:
    'Payment is charged to your Apple Account. The subscription renews automatically, for the same period and price, unless you cancel it at least 24 hours before the renewal date under Subscriptions in Settings.',
});

/** The wording and the links that both stores require on a subscription screen. */
export function SubscriptionTerms({ showsRenewalTerms }) {
  const links = useLegalLinks();
  return (
    <View>
      {showsRenewalTerms ? (
        <AppText variant="caption" color={colors.textSecondaryOnGrey} align="center">
          {`${RENEWAL_TERMS} If Premium ends, nothing is deleted.`}
        </AppText>
      ) : null}
      <View style={styles.links}>
        {links.map(({ label, open }) => (
          <Button key={label} variant="text" isCompact label={label} onPress={open} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
