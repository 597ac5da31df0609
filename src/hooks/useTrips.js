export function usePendingTripCount() {
  return 0;
}
