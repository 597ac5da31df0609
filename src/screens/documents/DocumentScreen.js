import { useNavigation } from '@react-navigation/native';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';

import { toLocalDate } from '../../../domain/dates';
import { DOCUMENT_KIND_LABELS } from '../../../domain/documents/documents';
import { formatRecordTitle, joinDetails } from '../../../domain/formatting/records';
import { ActionSheet } from '../../components/ActionSheet';
import { AppText } from '../../components/AppText';
import { Footer } from '../../components/Footer';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { MissingScreen } from '../../components/MissingScreen';
import { QueryState } from '../../components/QueryState';
import { RECORD_KIND_ICONS } from '../../components/record/recordIcons';
import { Screen } from '../../components/Screen';
import { colors } from '../../constants/theme';
import { useAccount, useFormatter, useVehicle } from '../../context/AccountContext';
import { formatFileSize } from '../../formatting/documents';
import { useAction } from '../../hooks/useAction';
import { useDeleteDocument, useDocument } from '../../hooks/useDocuments';
import { useLeaveScreen } from '../../hooks/useLeaveScreen';
import { canDeleteDocument, shareDocument } from '../../services/documents/documents';
import { DocumentPages } from './DocumentPages';
import { UploadBanner } from './UploadStatus';

function RecordLink({ record }) {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const { id, kind, date, amountMinor, currency } = record;
  const amount = amountMinor !== null && formatter.formatMoney(amountMinor, currency);
  return (
    <ListRow
      leading={<IconTile icon={RECORD_KIND_ICONS[kind]} tone={kind} />}
      title={formatRecordTitle(record, formatter)}
      subtitle={joinDetails(formatter.formatDate(date), amount)}
      onPress={() => navigation.navigate('RecordDetail', { recordId: id }, { pop: true })}
    />
  );
}

/** Returns the menu's actions that the user's role allows; none for a file that is not saved. */
function useMenuActions(document) {
  const navigation = useNavigation();
  const account = useAccount();
  const vehicle = useVehicle(document.vehicleId);
  const leaveScreen = useLeaveScreen();
  const deleteDocument = useDeleteDocument();
  if (!vehicle) return [];

  const openEditor = () =>
    navigation.navigate('DocumentEditor', { vehicleId: vehicle.id, original: document });
  function leaveAndDelete() {
    leaveScreen();
    deleteDocument.run(document.id);
  }
  return [
    vehicle.access.canWrite && { icon: Pencil, label: 'Edit name and type', onPress: openEditor },
    canDeleteDocument(account, vehicle, document) && {
      icon: Trash,
      label: 'Delete',
      isDestructive: true,
      onPress: leaveAndDelete,
    },
  ].filter(Boolean);
}

function DocumentViewer({ document }) {
  const account = useAccount();
  const formatter = useFormatter();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const menuActions = useMenuActions(document);
  const share = useAction(() => shareDocument(account, document));
  const { fileName, kind, createdAt, sizeBytes, record } = document;
  const addedText = createdAt
    ? `Added ${formatter.formatDate(toLocalDate(createdAt))}`
    : 'Not saved yet';

  return (
    <Screen
      title={fileName}
      subtitle={DOCUMENT_KIND_LABELS[kind]}
      actions={[
        { icon: Share, label: 'Share document', onPress: () => share.run() },
        menuActions.length > 0 && {
          icon: EllipsisVertical,
          label: 'Document menu',
          onPress: () => setIsMenuOpen(true),
        },
      ]}
    >
      <DocumentPages file={document} onShare={() => share.run()} />
      <Footer>
        <UploadBanner document={document} />
        {record ? <RecordLink record={record} /> : null}
        <AppText variant="detail" color={colors.textSecondary} align="center">
          {joinDetails(addedText, formatFileSize(sizeBytes, formatter))}
        </AppText>
      </Footer>
      <ActionSheet isOpen={isMenuOpen} actions={menuActions} onClose={() => setIsMenuOpen(false)} />
    </Screen>
  );
}

/** Params: `documentId`, or a picked `file` that its form has not saved yet. */
export function DocumentScreen({ route }) {
  const { documentId, file } = route.params;
  const query = useDocument(documentId);
  const document = file ?? query.data;
  if (document) return <DocumentViewer document={document} />;
  if (document === null) return <MissingScreen subject="document" />;
  return (
    <Screen title="Document">
      <QueryState query={query} />
    </Screen>
  );
}
