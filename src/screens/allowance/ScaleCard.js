import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';

import { formatBandRange, formatFormula } from '../../../domain/allowance/formula';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { SectionHeader } from '../../components/SectionHeader';
import { colors, radii, spacing } from '../../constants/theme';
import { useFormatter } from '../../context/AccountContext';

function BandRow({ range, formula, isApplied }) {
  const textProps = isApplied
    ? { variant: 'label', color: colors.primaryDark }
    : { variant: 'secondary', color: colors.textSecondary };
  return (
    <View accessible aria-selected={isApplied} style={[styles.row, isApplied && styles.applied]}>
      <AppText {...textProps}>{range}</AppText>
      <View style={styles.formula}>
        <AppText {...textProps}>{formula}</AppText>
        {isApplied ? <Check color={colors.primaryDark} size={16} /> : null}
      </View>
    </View>
  );
}

export function ScaleCard({ report: { year, scale, powerBand, allowance } }) {
  const { formatNumber } = useFormatter();
  return (
    <>
      <SectionHeader title={`Scale for ${year}`} value={powerBand.label} />
      <Card style={styles.card}>
        {scale.bands.map((band, index) => (
          <BandRow
            key={index}
            range={formatBandRange(scale.bands, index, formatNumber)}
            formula={formatFormula(band, 'd', formatNumber)}
            isApplied={band === allowance.band}
          />
        ))}
        <AppText variant="detail" color={colors.textSecondary} style={styles.note}>
          d is the year’s business distance. Tolls and parking are claimed on top.
          {scale.isProvisional
            ? ` The ${year} scale is published in spring ${year + 1}; until then, the latest one is used.`
            : null}
        </AppText>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: spacing.sm },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.control - 2,
  },
  applied: { backgroundColor: colors.primaryTint },
  formula: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  note: { padding: spacing.sm },
});
