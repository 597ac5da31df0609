export function startMapJobs() {
  return () => {};
}
