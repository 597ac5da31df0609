import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '../../constants/theme';
import { Button } from '../Button';
import { Footer, useFooterStore } from '../Footer';
import { Screen } from '../Screen';

// Room under the focused input for its hint or error.
const FOCUSED_FIELD_MARGIN = 40;

/**
 * A white Screen of fields, whose button stays above the keyboard. `submit` is the result of
 * `useAction`; the other props are Screen's.
 */
export function FormScreen({ submit, submitLabel = 'Save', children, ...screenProps }) {
  const insets = useSafeAreaInsets();
  const footerHeight = useFooterStore(({ height }) => height);
  return (
    <Screen leading="close" backgroundColor={colors.card} {...screenProps}>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight - insets.bottom + FOCUSED_FIELD_MARGIN}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: insets.bottom }}>
        <Footer>
          <Button label={submitLabel} isLoading={submit.isRunning} onPress={() => submit.run()} />
        </Footer>
      </KeyboardStickyView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, padding: spacing.lg, paddingBottom: spacing.xl },
});
