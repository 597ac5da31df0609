export function RemindersTab({ vehicle }) {
  return null;
}
