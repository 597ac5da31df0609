// A "service" is a record that completed a reminder or serviced a part, reduced to
// `{ id, date, odometer, isOdometerEstimated, reminderIds, partIds }` by `createServiceHistory`.

export function sortServices(services) {
  return [...services].sort((a, b) => {
    if (a.date === b.date) return a.odometer - b.odometer;
    return a.date < b.date ? -1 : 1;
  });
}

export function findLatestService(services) {
  return sortServices(services).at(-1) ?? null;
}
