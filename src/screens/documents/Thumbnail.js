import FileText from 'lucide-react-native/icons/file-text';
import ImageIcon from 'lucide-react-native/icons/image';
import { Image, StyleSheet } from 'react-native';

import { isPdf } from '../../../domain/documents/documents';
import { PreviewFrame } from '../../components/PreviewFrame';
import { colors } from '../../constants/theme';
import { useDocumentImage } from '../../hooks/useDocuments';

// A page in portrait format, A4 or Letter.
const PAGE_ASPECT_RATIO = 0.72;

/** The first page of `file`, or an icon until it is available. `size` makes it a framed square. */
export function Thumbnail({ file, size, style }) {
  const { data: uri } = useDocumentImage(file, 'thumbnail');
  const Icon = isPdf(file) ? FileText : ImageIcon;
  return (
    <PreviewFrame size={size} style={[size && styles.border, style]}>
      {uri ? (
        <Image
          source={{ uri }}
          resizeMethod="resize"
          style={isPdf(file) ? styles.pageTop : StyleSheet.absoluteFill}
        />
      ) : (
        <Icon color={colors.textSecondary} size={size ? size / 2 : 36} strokeWidth={1.5} />
      )}
    </PreviewFrame>
  );
}

const styles = StyleSheet.create({
  border: { borderWidth: 1, borderColor: colors.border },
  // The letterhead identifies a page better than its middle does.
  pageTop: { position: 'absolute', top: 0, width: '100%', aspectRatio: PAGE_ASPECT_RATIO },
});
