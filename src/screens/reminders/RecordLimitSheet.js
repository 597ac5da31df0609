import { StyleSheet, View } from 'react-native';

import { FREE_RECORD_LIMIT } from '../../../domain/plans';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { colors, spacing } from '../../constants/theme';

/** Replaces the record editor when "Mark done" meets the free plan's limit. */
export function RecordLimitSheet({ isOpen, isOwner, onClose, onUpgrade, onCompleteWithoutRecord }) {
  const closeAndRun = (action) => () => {
    onClose();
    action();
  };
  return (
    <Sheet isOpen={isOpen} title="No room for another record" onClose={onClose}>
      <View style={styles.content}>
        <AppText color={colors.textSecondary}>
          This vehicle holds the {FREE_RECORD_LIMIT} records of {isOwner ? 'the' : 'its owner’s'}{' '}
          free plan. You can still mark the reminder done, without adding the service to History.
        </AppText>
        {isOwner ? <Button label="See Premium" onPress={closeAndRun(onUpgrade)} /> : null}
        <Button
          variant="secondary"
          label="Continue without a record"
          onPress={closeAndRun(onCompleteWithoutRecord)}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
});
