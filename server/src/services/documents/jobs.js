export function startDocumentJobs() {
  return () => {};
}
