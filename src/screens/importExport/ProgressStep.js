import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ProgressBar } from '../../components/ProgressBar';
import { Screen } from '../../components/Screen';
import { colors, spacing } from '../../constants/theme';

/** Fills the screen during long work. Without a `progress` from 0 to 1, it shows a spinner. */
export function ProgressStep({ label, detail, progress, onCancel, ...screenProps }) {
  return (
    <Screen {...screenProps}>
      <View style={styles.content}>
        {progress === undefined ? (
          <ActivityIndicator size="large" aria-label={label} />
        ) : (
          <>
            <AppText variant="display" align="center">{`${Math.floor(100 * progress)}%`}</AppText>
            <ProgressBar progress={progress} label={label} />
          </>
        )}
        <AppText variant="heading" align="center">
          {label}
        </AppText>
        {detail ? (
          <AppText color={colors.textSecondaryOnGrey} align="center">
            {detail}
          </AppText>
        ) : null}
        {onCancel ? <Button variant="neutralText" label="Cancel" onPress={onCancel} /> : null}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, justifyContent: 'center', gap: spacing.md, padding: spacing.xxl },
});
