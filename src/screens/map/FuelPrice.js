import { StyleSheet, View } from 'react-native';

import { isPriceCurrent } from '../../../domain/map/prices';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { colors, spacing, tones } from '../../constants/theme';
import { useFormatter, useToday } from '../../context/AccountContext';
import { useAdapters } from '../../context/RuntimeContext';
import { formatFuelPrice, formatPriceDate, PRICE_NOT_AVAILABLE } from '../../formatting/places';

/** The price of `fuel` at `station` with its date, or the reason that there is none. */
export function FuelPrice({ station, fuel, isCheapest, isInline }) {
  const { clock } = useAdapters();
  const formatter = useFormatter();
  const today = useToday();

  if (station.shortages.includes(fuel)) return <Badge label="Out of stock" tone="warning" />;
  if (station.prices[fuel] === null) {
    return (
      <AppText variant="detail" color={colors.textSecondary}>
        {PRICE_NOT_AVAILABLE}
      </AppText>
    );
  }

  const isCurrent = isPriceCurrent(station, fuel, clock.now());
  const date = formatPriceDate(station, fuel, { formatter, today }) ?? 'Undated';
  return (
    <View style={isInline ? styles.inline : styles.stacked}>
      {isCheapest ? <Badge label="Cheapest" tone="success" /> : null}
      <AppText variant="heading" color={isCurrent ? colors.text : colors.textSecondary}>
        {formatFuelPrice(station, fuel, formatter)}
      </AppText>
      <AppText variant="caption" color={isCurrent ? colors.textSecondary : tones.warning.text}>
        {isCurrent ? date : `Old: ${date}`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  stacked: { alignItems: 'flex-end' },
  inline: { flexDirection: 'row-reverse', alignItems: 'baseline', gap: spacing.md },
});
