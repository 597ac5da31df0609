import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ProgressBar } from '../../components/ProgressBar';
import { colors, radii, shadows, spacing } from '../../constants/theme';
import { Thumbnail } from './Thumbnail';

const [PAGE_WIDTH, PAGE_HEIGHT] = [190, 250];
const SWEEP_DURATION_MS = 1400;

function ScanLine() {
  const offset = useSharedValue(0);
  useEffect(() => {
    offset.set(withRepeat(withTiming(PAGE_HEIGHT, { duration: SWEEP_DURATION_MS }), -1, true));
  }, [offset]);
  const sweepStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  return <Animated.View style={[styles.scanLine, sweepStyle]} />;
}

/** `progress` is the upload's; at 1 the server is reading the file. */
export function ScanProgress({ file, progress, onSkip }) {
  const isReading = progress >= 1;
  return (
    <View style={styles.container}>
      <View style={styles.page}>
        <Thumbnail file={file} style={styles.thumbnail} />
        {isReading ? <ScanLine /> : null}
      </View>
      <AppText role="heading" variant="title" align="center" aria-live="polite">
        {isReading ? 'Reading the document…' : 'Uploading…'}
      </AppText>
      <View style={styles.status}>
        {isReading ? (
          <AppText color={colors.textSecondaryOnGrey} align="center">
            This takes a few seconds.
          </AppText>
        ) : (
          <ProgressBar label="Upload" progress={progress} />
        )}
      </View>
      <Button variant="text" label="Type the details instead" onPress={onSkip} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  page: { marginBottom: spacing.lg, borderRadius: radii.card, ...shadows.floating },
  thumbnail: { width: PAGE_WIDTH, height: PAGE_HEIGHT, borderRadius: radii.card },
  scanLine: {
    position: 'absolute',
    left: -spacing.md,
    right: -spacing.md,
    height: 3,
    borderRadius: radii.round,
    backgroundColor: colors.primary,
  },
  status: { width: 240, minHeight: spacing.xl, justifyContent: 'center' },
});
