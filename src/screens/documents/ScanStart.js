import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { colors, spacing } from '../../constants/theme';
import { usePickFile } from '../../hooks/useDocuments';
import { ScanIllustration } from './ScanIllustration';
import { ALL_SOURCES } from './SourceSheet';

const INSTRUCTIONS = {
  registration:
    'Lay it flat with every line in view. We fill in the plate, make, model and VIN for you to check.',
  invoice:
    'Lay the invoice or fuel receipt flat, with its total in view. We fill in the form for you to check.',
};
const ILLUSTRATION_SCREEN_SHARE = 0.22;

export function ScanStart({ target, onPick }) {
  const pick = usePickFile(target, onPick);
  const { height } = useWindowDimensions();
  return (
    <>
      <View style={styles.introduction}>
        <ScanIllustration height={height * ILLUSTRATION_SCREEN_SHARE} />
        <AppText color={colors.textSecondaryOnGrey} align="center">
          {INSTRUCTIONS[target]}
        </AppText>
      </View>
      <Card isList>
        {ALL_SOURCES.map(({ source, icon, label, subtitle }, index) => (
          <ListRow
            key={source}
            leading={<IconTile icon={icon} tone="primary" />}
            title={label}
            subtitle={subtitle}
            trailing={null}
            hasDivider={index > 0}
            onPress={() => pick.run(source)}
          />
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  introduction: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.sm,
  },
});
