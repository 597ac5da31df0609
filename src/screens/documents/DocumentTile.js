import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { toLocalDate } from '../../../domain/dates';
import { DOCUMENT_KIND_LABELS, isPdf } from '../../../domain/documents/documents';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Touchable } from '../../components/Touchable';
import { colors, radii, spacing } from '../../constants/theme';
import { useFormatter } from '../../context/AccountContext';
import { Thumbnail } from './Thumbnail';
import { UploadBadge } from './UploadStatus';

export function DocumentTile({ document }) {
  const navigation = useNavigation();
  const { formatDate } = useFormatter();
  return (
    <Touchable
      style={styles.tile}
      onPress={() => navigation.navigate('Document', { documentId: document.id })}
    >
      <Card style={styles.card}>
        <View>
          <Thumbnail file={document} style={styles.thumbnail} />
          {isPdf(document) ? <Badge label="PDF" tone="primary" style={styles.typeBadge} /> : null}
          <UploadBadge document={document} style={styles.uploadBadge} />
        </View>
        <View style={styles.texts}>
          <AppText variant="label" numberOfLines={2}>
            {document.fileName}
          </AppText>
          <AppText variant="caption" color={colors.textSecondary}>
            {`${DOCUMENT_KIND_LABELS[document.kind]}\n${formatDate(toLocalDate(document.createdAt))}`}
          </AppText>
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1 },
  card: { flex: 1, padding: 0, gap: 0 },
  thumbnail: {
    aspectRatio: 4 / 3,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  typeBadge: { position: 'absolute', top: spacing.sm, right: spacing.sm },
  uploadBadge: { position: 'absolute', bottom: spacing.sm, left: spacing.xs, maxWidth: '96%' },
  texts: { gap: 2, padding: spacing.md },
});
