import Camera from 'lucide-react-native/icons/camera';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../components/Chip';
import { radii, spacing } from '../../constants/theme';
import { PHOTO_SOURCES, SourceSheet } from './SourceSheet';
import { VehiclePhoto } from './VehiclePhoto';

export function VehiclePhotoField({ documentId, file, fallback, onPick, onRemove }) {
  const [isOpen, setIsOpen] = useState(false);
  const hasPhoto = Boolean(file ?? documentId);
  return (
    <View style={styles.field}>
      <View style={styles.picture}>
        <VehiclePhoto documentId={documentId} file={file} fallback={fallback} />
      </View>
      <View style={styles.actions}>
        <Chip
          icon={Camera}
          label={hasPhoto ? 'Change photo' : 'Add photo'}
          onPress={() => setIsOpen(true)}
        />
        {hasPhoto ? (
          <Chip icon={Trash} label="Remove" aria-label="Remove photo" onPress={onRemove} />
        ) : null}
      </View>
      <SourceSheet
        isOpen={isOpen}
        title="Vehicle photo"
        kind="photo"
        sources={PHOTO_SOURCES}
        onPick={onPick}
        onClose={() => setIsOpen(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  picture: { overflow: 'hidden', borderRadius: radii.card },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.sm,
  },
});
