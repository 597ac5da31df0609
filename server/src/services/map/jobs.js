export function startMapJobs(context) {
  context.mapFeeds.start();
  return () => context.mapFeeds.stop();
}
