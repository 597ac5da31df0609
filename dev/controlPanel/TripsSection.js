export function TripsSection({ runtime, onClose }) {
  return null;
}
