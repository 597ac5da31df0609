import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetModalProvider,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { colors, radii, spacing } from '../constants/theme';
import { hideSuccessToast } from '../feedback/toast';
import { useBackButton } from '../hooks/useBackButton';
import { AppText } from './AppText';

const MAX_HEIGHT_RATIO = 0.88;

const useOpenSheetStore = create(() => ({ openCount: 0 }));

function addToOpenCount(difference) {
  useOpenSheetStore.setState(({ openCount }) => ({ openCount: openCount + difference }));
}

function renderBackdrop(props) {
  return (
    <BottomSheetBackdrop
      {...props}
      style={[props.style, styles.backdrop]}
      opacity={1}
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
    hideSuccessToast();
    modalRef.current.present();
    addToOpenCount(1);
    return () => addToOpenCount(-1);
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

/** Shows sheets above `children`, which screen readers skip meanwhile: Android has no modal view. */
export function SheetHost({ children }) {
  const isCovered = useOpenSheetStore(({ openCount }) => openCount > 0);
  return (
    <BottomSheetModalProvider>
      {/* Not collapsable, since a change of `aria-hidden` would otherwise remount the screens. */}
      <View aria-hidden={isCovered} collapsable={false} style={styles.screens}>
        {children}
      </View>
    </BottomSheetModalProvider>
  );
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
  container: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  backdrop: { backgroundColor: colors.backdrop },
  background: { borderRadius: radii.sheet, backgroundColor: colors.card },
  handle: { width: 36, backgroundColor: colors.borderStrong },
  content: { paddingHorizontal: spacing.lg },
  title: { marginBottom: spacing.sm },
});
