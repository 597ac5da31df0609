import Camera from 'lucide-react-native/icons/camera';
import FileText from 'lucide-react-native/icons/file-text';
import Images from 'lucide-react-native/icons/images';

import { MAX_DOCUMENT_MEGABYTES } from '../../../domain/documents/documents';
import { ActionSheet } from '../../components/ActionSheet';
import { IconTile } from '../../components/IconTile';
import { usePickFile } from '../../hooks/useDocuments';

export const PHOTO_SOURCES = [
  { source: 'camera', icon: Camera, label: 'Take a photo' },
  { source: 'library', icon: Images, label: 'Choose a photo' },
];
export const ALL_SOURCES = [
  ...PHOTO_SOURCES,
  {
    source: 'files',
    icon: FileText,
    label: 'Choose a file',
    subtitle: `PDF, JPEG or PNG, up to ${MAX_DOCUMENT_MEGABYTES}\u00a0MB`,
  },
];

/** Asks where to take a file of `kind` from, and passes the picked file to `onPick`. */
export function SourceSheet({ kind, sources = ALL_SOURCES, onPick, ...sheetProps }) {
  const pick = usePickFile(kind, onPick);
  const actions = sources.map(({ source, icon, label, subtitle }) => ({
    label,
    subtitle,
    leading: <IconTile icon={icon} tone="primary" />,
    onPress: () => pick.run(source),
  }));
  return <ActionSheet {...sheetProps} actions={actions} />;
}
