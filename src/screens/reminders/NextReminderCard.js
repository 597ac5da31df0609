export function NextReminderCard({ vehicle }) {
  return null;
}
