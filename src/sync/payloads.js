function pickFields(entity, fields) {
  const presentFields = fields.filter((field) => entity[field] !== undefined);
  return Object.fromEntries(presentFields.map((field) => [field, entity[field]]));
}

/** Returns the entries of `values` that differ from those of `original`. */
export function getChangedValues(original, values) {
  const changedFields = Object.keys(values).filter(
    (field) => JSON.stringify(values[field]) !== JSON.stringify(original[field]),
  );
  return pickFields(values, changedFields);
}

/** The author is named only when it is not `userId`, as in an upload after a server restore. */
export function createCreationPayload(resource, entity, userId) {
  const authorFields = entity.authorId === userId ? [] : ['authorId'];
  const { creationFields, editableFields } = resource;
  return pickFields(entity, [...creationFields, ...authorFields, ...editableFields]);
}

/** Returns the editable fields of `entity` that `changes` names, with their linked ones. */
export function createUpdatePayload(resource, entity, changes) {
  const changedFields = resource.editableFields.filter((field) => field in changes);
  const linkedFields = resource.linkedFields.filter((group) =>
    group.some((field) => changedFields.includes(field)),
  );
  return pickFields(entity, [...changedFields, ...linkedFields.flat()]);
}
