export function PendingTripsBanner() {
  return null;
}
