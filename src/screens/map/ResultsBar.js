import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { STATION_FUELS } from '../../../domain/map/fuels';
import { formatCount } from '../../../domain/text';
import { AppText } from '../../components/AppText';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { colors, spacing, typography } from '../../constants/theme';
import { useFormatter } from '../../context/AccountContext';
import { formatFuelPrice } from '../../formatting/places';
import { SEGMENTS } from './segments';

function describeResults({ query, places, cheapestStations }, fuel, formatter) {
  if (places.length === 0) return 'Nothing to list yet';
  if (query.data.isTruncated) return 'There are more. Zoom in to see all.';
  if (cheapestStations.length > 0) {
    const price = formatFuelPrice(cheapestStations[0], fuel, formatter);
    return `${STATION_FUELS[fuel].label} from ${price}`;
  }
  const availableCount = places.filter((place) => place.availableCount > 0).length;
  return availableCount > 0 ? `${availableCount} available now` : 'See them as a list';
}

/** Sums up the results under the map. Its height is constant, so that the map never resizes. */
export function ResultsBar({ filters, search, onPress }) {
  const insets = useSafeAreaInsets();
  const formatter = useFormatter();
  const { icon, tone, noun } = SEGMENTS[filters.segment];
  const placeCount = search.places.length;
  const creditNames = search.query.data?.credits.map(({ name }) => name) ?? [];

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <ListRow
        leading={<IconTile icon={icon} tone={tone} />}
        title={placeCount > 0 ? formatCount(placeCount, noun) : `No ${noun}s shown`}
        subtitle={describeResults(search, filters.fuel, formatter)}
        onPress={placeCount > 0 ? onPress : undefined}
      />
      <AppText
        variant="caption"
        color={colors.textSecondary}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1}
        style={styles.credits}
      >
        {creditNames.join(' · ')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingHorizontal: spacing.lg,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
  credits: {
    height: typography.caption.lineHeight,
    marginTop: -spacing.xs,
    marginBottom: spacing.sm,
    fontSize: 11,
  },
});
