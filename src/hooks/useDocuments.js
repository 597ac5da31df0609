import { useStore } from 'zustand';

import { useAccount } from '../context/AccountContext';
import { askConfirmation } from '../feedback/confirmation';
import { describeError } from '../feedback/errorMessages';
import { showToast } from '../feedback/toast';
import { DOCUMENT_ERROR_MESSAGES } from '../formatting/documents';
import {
  deleteDocument,
  getDocumentDetails,
  undoDeleteDocument,
} from '../services/documents/documents';
import { getImageUri } from '../services/documents/localFiles';
import { pickFile } from '../services/documents/pickFile';
import { activeUploadStore } from '../services/documents/uploadQueue';
import { useAction } from './useAction';
import { useLocalQuery } from './useLocalQuery';
import { useServerQuery } from './useServerQuery';
import { useUndoableDelete } from './useUndoableDelete';

/** The query's data is null when `documentId` is null or names no document. */
export function useDocument(documentId) {
  return useLocalQuery(['document', documentId], (account) =>
    documentId ? getDocumentDetails(account, documentId) : null,
  );
}

/** Queries the local URI of an image of `file`: its 1-based `page`, or 'thumbnail'. */
export function useDocumentImage(file, page) {
  return useServerQuery(
    ['documentImage', file?.id, file?.pageCount, page],
    (account) => (file ? getImageUri(account, file, page) : null),
    { staleTime: Infinity, refetchOnReconnect: true },
  );
}

/** Returns the progress, from 0 to 1, while `documentId` is being uploaded, else null. */
export function useUploadProgress(documentId) {
  return useStore(activeUploadStore, (upload) =>
    upload.documentId === documentId ? upload.progress : null,
  );
}

async function offerCameraSettings({ adapters }) {
  const shouldOpenSettings = await askConfirmation({
    title: 'Allow the camera?',
    message:
      'Camera access is off for Kilomark. Turn it on in Settings, or choose a photo instead.',
    confirmLabel: 'Open Settings',
    cancelLabel: 'Not now',
  });
  if (shouldOpenSettings) await adapters.linking.openSettings();
}

function confirmPhotoRecovery() {
  return askConfirmation({
    title: 'Use your last photo?',
    message: 'Your phone closed Kilomark while you were adding it, but the photo was kept.',
    confirmLabel: 'Use it',
    cancelLabel: 'Add another',
  });
}

/** Returns the action whose `run(source)` picks a file of `kind` and passes it to `onPick`. */
export function usePickFile(kind, onPick) {
  const account = useAccount();
  const openSettings = useAction(() => offerCameraSettings(account));

  function showError(error) {
    if (error.code === 'camera_denied') openSettings.run();
    else showToast(describeError(error, DOCUMENT_ERROR_MESSAGES), { isError: true });
  }

  return useAction(
    async (source) => {
      const file = await pickFile(account, source, kind, confirmPhotoRecovery);
      if (file) onPick(file);
    },
    { onError: showError },
  );
}

/** Returns the action whose `run(documentId)` deletes the document and offers Undo. */
export function useDeleteDocument() {
  return useUndoableDelete({
    label: 'Document',
    remove: deleteDocument,
    restore: undoDeleteDocument,
  });
}
