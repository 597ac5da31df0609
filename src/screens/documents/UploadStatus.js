import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { Badge } from '../../components/Badge';
import { Banner } from '../../components/Banner';
import { useAccount } from '../../context/AccountContext';
import { describeErrorCode } from '../../feedback/errorMessages';
import { DOCUMENT_ERROR_MESSAGES } from '../../formatting/documents';
import { useAction } from '../../hooks/useAction';
import { useUploadProgress } from '../../hooks/useDocuments';
import { retryUpload } from '../../services/documents/documents';

/** Returns the `label`, `icon` and `tone` of an unfinished upload of `document`, or null. */
export function useUploadStatus({ id, isPending, uploadErrorCode }) {
  const progress = useUploadProgress(id);
  if (!isPending) return null;
  if (uploadErrorCode) return { label: 'Upload failed', icon: TriangleAlert, tone: 'danger' };
  if (progress === null) return { label: 'Waiting to upload', icon: CloudOff, tone: 'neutral' };
  return { label: `Uploading ${Math.round(100 * progress)}%`, icon: CloudUpload, tone: 'info' };
}

export function UploadBadge({ document, style }) {
  const status = useUploadStatus(document);
  return status ? <Badge {...status} style={style} /> : null;
}

export function UploadBanner({ document }) {
  const account = useAccount();
  const status = useUploadStatus(document);
  const retry = useAction(() => retryUpload(account, document.id));
  if (!status) return null;

  const { uploadErrorCode } = document;
  return (
    <Banner
      icon={status.icon}
      tone={status.tone}
      title={status.label}
      action={status.tone !== 'info' && { label: 'Retry', onPress: () => retry.run() }}
    >
      {uploadErrorCode
        ? describeErrorCode(uploadErrorCode, DOCUMENT_ERROR_MESSAGES)
        : 'It is saved on this phone, and uploads by itself.'}
    </Banner>
  );
}
