export function registerTripTasks(runtime) {}
