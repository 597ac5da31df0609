const identity = (value) => value;

/**
 * Describes how one kind of entity is stored and synced.
 *
 * @param {object} definition
 * @param definition.table The local Drizzle table; its primary key is `id`.
 * @param [definition.privateTable] Holds, under the same `id`, the part that stays on the phone.
 * @param definition.endpoints `create`, `update`, `remove`, and optionally their batch forms.
 * @param {string[]} definition.editableFields The fields that a create and an update send.
 * @param {string[]} [definition.creationFields] The fields that only a create sends.
 * @param {string[][]} [definition.linkedFields] Groups that are sent whole when one field changes.
 * @param [definition.getDefaults] Returns a new entity's default values from `{ userId, nowAt }`.
 * @param [definition.toRow] Adds the local table's derived columns to an entity.
 * @param [definition.fromApi] Converts a response object to an entity.
 */
export function defineResource(definition) {
  return {
    creationFields: ['id', 'vehicleId', 'createdAt'],
    linkedFields: [],
    getDefaults: () => ({}),
    toRow: identity,
    fromApi: identity,
    getVehicleId: ({ vehicleId }) => vehicleId,
    getFeedId: identity,
    ...definition,
  };
}
