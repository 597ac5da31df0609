import { useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';

import { joinDetails } from '../../../domain/formatting/records';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { colors, radii, spacing } from '../../constants/theme';
import { useAccount, useFormatter, useVehicle } from '../../context/AccountContext';
import { formatFileSize } from '../../formatting/documents';
import { useDeleteDocument } from '../../hooks/useDocuments';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { canDeleteDocument, listRecordDocuments } from '../../services/documents/documents';
import { Thumbnail } from './Thumbnail';
import { useUploadStatus } from './UploadStatus';

/** `file` is a saved document or a picked file. */
function AttachmentRow({ file, onRemove, ...rowProps }) {
  const navigation = useNavigation();
  const size = formatFileSize(file.sizeBytes, useFormatter());
  const uploadStatus = useUploadStatus(file);
  const openFile = () =>
    navigation.navigate('Document', file.vehicleId ? { documentId: file.id } : { file });
  return (
    <View style={styles.row}>
      <View style={styles.link}>
        <ListRow
          {...rowProps}
          leading={<Thumbnail file={file} size={44} />}
          title={file.fileName}
          subtitle={joinDetails(size, uploadStatus?.label)}
          onPress={openFile}
        />
      </View>
      {onRemove ? (
        <IconButton
          icon={X}
          size={20}
          label={`Remove ${file.fileName}`}
          onPress={() => onRemove(file)}
        />
      ) : null}
    </View>
  );
}

function EditableAttachments({ documents, files, onRemoveFile }) {
  const account = useAccount();
  const vehicle = useVehicle(documents[0]?.vehicleId);
  const deleteDocument = useDeleteDocument();
  const getRemoveHandler = (file) => {
    if (files.includes(file)) return onRemoveFile;
    return vehicle && canDeleteDocument(account, vehicle, file)
      ? ({ id }) => deleteDocument.run(id)
      : null;
  };
  return (
    <View style={styles.frame}>
      {[...documents, ...files].map((file) => (
        <AttachmentRow
          key={file.id}
          file={file}
          trailing={null}
          onRemove={getRemoveHandler(file)}
        />
      ))}
    </View>
  );
}

/** The attachments of `recordId`. An editor adds the picked `files` that it has yet to save. */
export function AttachmentList({ recordId, files = [], isEditable, onRemoveFile }) {
  const { data = [] } = useLocalQuery(['recordDocuments', recordId], (account) =>
    recordId ? listRecordDocuments(account, recordId) : [],
  );
  // For a moment after Save, a file is both saved and still in the form.
  const documents = data.filter(({ id }) => !files.some((file) => file.id === id));
  if (documents.length + files.length === 0) return null;
  if (isEditable) {
    return <EditableAttachments documents={documents} files={files} onRemoveFile={onRemoveFile} />;
  }
  return (
    <>
      <SectionHeader title="Attachments" />
      <Card isList>
        {documents.map((document, index) => (
          <AttachmentRow key={document.id} file={document} hasDivider={index > 0} />
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  frame: {
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.control,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  link: { flex: 1 },
});
