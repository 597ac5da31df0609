export function NextReminderBadge({ vehicle }) {
  return null;
}
