export function AttachChip({ onPick }) {
  return null;
}
