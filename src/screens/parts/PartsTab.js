export function PartsTab({ vehicle }) {
  return null;
}
