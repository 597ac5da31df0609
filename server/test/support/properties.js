export const PROPERTY_OPTIONS = { seed: Number(process.env.PROPERTY_SEED ?? 20270110) };
