import { ErrorState } from './ErrorState';
import { ScrollBody } from './ScrollBody';
import { Skeleton } from './Skeleton';

/** Fills a screen with the loading or error state of `query`, or else renders `children(data)`. */
export function QueryState({ query, errorMessages, children }) {
  if (query.data !== undefined) return children(query.data);
  return (
    <ScrollBody>
      {query.isError ? (
        <ErrorState error={query.error} errorMessages={errorMessages} onRetry={query.refetch} />
      ) : (
        <Skeleton />
      )}
    </ScrollBody>
  );
}
