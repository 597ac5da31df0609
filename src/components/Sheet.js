import { BottomSheetBackdrop, BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect, useRef } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radii, spacing } from '../constants/theme';
import { useBackButton } from '../hooks/useBackButton';
import { AppText } from './AppText';

const MAX_HEIGHT_RATIO = 0.88;

function renderBackdrop(props) {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel="Close"
    />
  );
}

/** Keeps VoiceOver inside the sheet and its backdrop. */
function ModalContainer({ children }) {
  return (
    <View accessibilityViewIsModal style={styles.container}>
      {children}
    </View>
  );
}

function OpenSheet({ title, onClose, children }) {
  const modalRef = useRef(null);
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  useBackButton(onClose);

  useEffect(() => {
    Keyboard.dismiss();
    modalRef.current.present();
  }, []);

  // An unmounted sheet still animates out, then reports a dismissal that would close the next one.
  function closeIfMounted() {
    if (modalRef.current) onClose();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      // As one accessible element, the sheet would hide its content from VoiceOver.
      accessible={false}
      maxDynamicContentSize={height * MAX_HEIGHT_RATIO}
      stackBehavior="push"
      containerComponent={ModalContainer}
      backdropComponent={renderBackdrop}
      backgroundStyle={styles.background}
      handleIndicatorStyle={styles.handle}
      onDismiss={closeIfMounted}
    >
      <BottomSheetScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ ...styles.content, paddingBottom: insets.bottom + spacing.lg }}
      >
        {title ? (
          <AppText role="heading" variant="heading" style={styles.title}>
            {title}
          </AppText>
        ) : null}
        {children}
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

/**
 * A bottom sheet that fits its content. It renders outside its screen, so `children` can use the
 * account's hooks but not the screen's own contexts. Text input belongs on a screen or in a Dialog.
 */
export function Sheet({ isOpen, ...props }) {
  return isOpen ? <OpenSheet {...props} /> : null;
}

const styles = StyleSheet.create({
  container: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  background: { borderRadius: radii.sheet, backgroundColor: colors.card },
  handle: { width: 36, backgroundColor: colors.borderStrong },
  content: { paddingHorizontal: spacing.lg },
  title: { marginBottom: spacing.sm },
});
