import { Image, StyleSheet } from 'react-native';

import { useDocument, useDocumentImage } from '../../hooks/useDocuments';

/** The picked `file`, else the document `documentId`; `fallback` shows until one is available. */
export function VehiclePhoto({ documentId, file, fallback }) {
  const { data: document } = useDocument(documentId);
  const { data: uri } = useDocumentImage(file ?? document, 1);
  if (!uri) return fallback;
  return <Image source={{ uri }} resizeMethod="resize" style={styles.photo} />;
}

const styles = StyleSheet.create({
  photo: { width: '100%', aspectRatio: 2 },
});
