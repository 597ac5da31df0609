import Wrench from 'lucide-react-native/icons/wrench';
import { useState } from 'react';
import { Modal, ScrollView, StyleSheet } from 'react-native';

import { AppText } from '../../src/components/AppText';
import { Button } from '../../src/components/Button';
import { IconButton } from '../../src/components/IconButton';
import { colors, radii, spacing } from '../../src/constants/theme';
import { BillingSection } from './BillingSection';
import { DeviceSection } from './DeviceSection';
import { DocumentsSection } from './DocumentsSection';
import { TripsSection } from './TripsSection';

/** A tab on the screen's edge that opens the controls of the stand-ins. */
export function ControlPanel({ runtime }) {
  const [isOpen, setIsOpen] = useState(false);
  const sectionProps = { runtime, onClose: () => setIsOpen(false) };
  if (!isOpen) {
    return (
      <IconButton
        icon={Wrench}
        label="Control panel"
        color={colors.onDark}
        size={14}
        style={styles.tab}
        onPress={() => setIsOpen(true)}
      />
    );
  }
  return (
    <Modal onRequestClose={sectionProps.onClose}>
      <ScrollView style={styles.panel} contentContainerStyle={styles.content}>
        <AppText variant="title">Control panel</AppText>
        <Button variant="dark" label="Back to the app" onPress={sectionProps.onClose} />
        <DeviceSection {...sectionProps} />
        <TripsSection {...sectionProps} />
        <BillingSection {...sectionProps} />
        <DocumentsSection {...sectionProps} />
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  tab: {
    position: 'absolute',
    top: '72%',
    right: 0,
    width: 22,
    borderTopLeftRadius: radii.control,
    borderBottomLeftRadius: radii.control,
    backgroundColor: colors.backdrop,
  },
  panel: { backgroundColor: colors.screen },
  content: { gap: spacing.md, padding: spacing.lg, paddingVertical: 2 * spacing.xxl },
});
