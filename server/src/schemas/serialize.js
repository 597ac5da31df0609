/** Copies from `values` only the fields of the zod object `schema`, so no internal column leaks. */
export function pickSchemaFields(schema, values) {
  const fields = {};
  for (const name of Object.keys(schema.shape)) fields[name] = values[name];
  return fields;
}
