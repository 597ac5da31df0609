export function PartSelector({ vehicle, value, confidence, onChange }) {
  return null;
}
