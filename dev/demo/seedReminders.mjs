export async function seedReminders(api, { vehicles, today }) {}
