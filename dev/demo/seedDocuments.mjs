export async function seedDocuments(api, { vehicles, today }) {}
