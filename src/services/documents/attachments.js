export async function attachFiles(editor, { vehicleId, recordId, kind, files }) {}

export async function countAttachments(db, recordIds) {
  return new Map();
}
