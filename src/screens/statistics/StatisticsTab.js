export function StatisticsTab({ vehicle }) {
  return null;
}
