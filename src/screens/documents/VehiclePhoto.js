export function VehiclePhoto({ documentId, fallback }) {
  return fallback;
}
