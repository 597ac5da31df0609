export function VehiclePhotoField({ documentId, file, fallback, onPick, onRemove }) {
  return fallback;
}
