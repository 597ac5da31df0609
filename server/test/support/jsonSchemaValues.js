// Derives request values from the JSON Schemas of openapi.json.

const VALUES_BY_TYPE = {
  null: null,
  boolean: true,
  number: 1.5,
  string: 'text',
  array: [{}],
  object: { a: 1 },
};

/** Values that a schema may or may not allow, and that code tends to mishandle. */
export const BOUNDARY_VALUES = [
  '',
  ' ',
  '\0',
  '\ud800',
  '__proto__',
  '\'"%_\\*(',
  '0000-01-01T00:00:00+23:59',
  '9999-12-31T23:59:59.999-23:59',
  '00000000-0000-4000-8000-000000000000',
  0,
  -1,
  1e-320,
  Number.MAX_SAFE_INTEGER,
  1e308,
  [],
  [null],
  {},
];

const listAlternatives = (schema) => schema.anyOf ?? schema.oneOf ?? [schema];

function listWrongTypeValues(schema) {
  const types = listAlternatives(schema).flatMap(({ type }) => type);
  // An alternative without a type, such as a reference, may allow anything.
  if (types.includes(undefined)) return [];
  return Object.entries(VALUES_BY_TYPE)
    .filter(([type]) => !types.includes(type))
    .map(([, value]) => value);
}

/** Lists values that break one constraint of `schema` other than its type. */
export function listOutOfRangeValues(schema) {
  const { minimum, maximum, minLength, maxLength, maxItems } = schema;
  return [
    minimum !== undefined && minimum - 1,
    maximum !== undefined && maximum + 1,
    minLength > 0 && '',
    maxLength !== undefined && 'x'.repeat(maxLength + 1),
    maxItems !== undefined && Array(maxItems + 1).fill('x'),
    (schema.enum ?? schema.format) !== undefined && 'not valid',
  ].filter((value) => value !== false);
}

function listInvalidValues(schema) {
  return [...listWrongTypeValues(schema), ...listOutOfRangeValues(schema)];
}

/** Lists copies of the valid `body` that each violate `schema` in one way. */
export function listInvalidBodies(schema, body) {
  const invalidBodies = [[], null, 'text'];
  if (schema.additionalProperties === false) invalidBodies.push({ ...body, unknownField: 1 });
  for (const name of schema.required ?? []) invalidBodies.push({ ...body, [name]: undefined });
  for (const [name, fieldSchema] of Object.entries(schema.properties)) {
    invalidBodies.push(
      ...listInvalidValues(fieldSchema).map((value) => ({ ...body, [name]: value })),
    );
  }
  return invalidBodies;
}

export function listBoundaryBodies(schema, body) {
  return Object.entries(schema.properties).flatMap(([name, fieldSchema]) => {
    const types = listAlternatives(fieldSchema).flatMap(({ type }) => type);
    const hasAllowedType = (value) =>
      types.some((type) =>
        [undefined, typeof value].includes({ integer: 'number', array: 'object' }[type] ?? type),
      );
    return BOUNDARY_VALUES.filter(hasAllowedType).map((value) => ({ ...body, [name]: value }));
  });
}
