export function startDocumentUploads(account) {
  return () => {};
}

export async function deleteDocumentFiles(account) {}
