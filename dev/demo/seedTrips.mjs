export async function seedTrips(api, { vehicles, today }) {}
