import { useNavigation } from '@react-navigation/native';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import { StyleSheet, View } from 'react-native';

import { isDoubtfulField } from '../../../domain/documents/scans';
import { formatCount } from '../../../domain/text';
import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import { colors, radii, spacing, tones } from '../../constants/theme';
import { Thumbnail } from './Thumbnail';

function describeScan({ status, confidences }) {
  if (status === 'skipped') {
    return { tone: 'neutral', title: 'Document attached', message: 'Type the details below.' };
  }
  if (status === 'failed') {
    return {
      tone: 'warning',
      title: 'We couldn’t read this one',
      message: 'It stays attached. Type the details below.',
    };
  }
  const scores = Object.values(confidences);
  const doubtfulCount = scores.filter((confidence) => isDoubtfulField({ confidence })).length;
  const foundText = `${formatCount(scores.length, 'detail')} found`;
  return {
    tone: doubtfulCount > 0 ? 'warning' : 'success',
    title: doubtfulCount > 0 ? `${foundText}, ${doubtfulCount} to check` : foundText,
    message: 'Compare them with the document.',
  };
}

/** The head of the Review form: the scanned document, which opens in the viewer, and the outcome. */
export function ScanSummary({ scan }) {
  const navigation = useNavigation();
  const { tone, title, message } = describeScan(scan);
  const { text, tint } = tones[tone];
  return (
    <View style={[styles.summary, { backgroundColor: tint }]}>
      <Touchable
        aria-label="View the document"
        onPress={() => navigation.navigate('Document', { file: scan.file })}
      >
        <Thumbnail file={scan.file} size={64} />
        <View style={styles.enlargeIcon}>
          <Maximize2 color={colors.onDark} size={14} />
        </View>
      </Touchable>
      <View style={styles.texts}>
        <AppText role="alert" variant="rowTitle" color={text}>
          {title}
        </AppText>
        <AppText variant="detail" color={text}>
          {message}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.card,
  },
  enlargeIcon: {
    position: 'absolute',
    right: spacing.xs,
    bottom: spacing.xs,
    padding: 5,
    borderRadius: radii.round,
    backgroundColor: colors.dark,
  },
  texts: { flex: 1, gap: 2 },
});
