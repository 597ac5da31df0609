export function AttachmentList({ recordId, files, isEditable, onRemoveFile }) {
  return null;
}
