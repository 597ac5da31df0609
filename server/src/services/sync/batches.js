import { runTransaction } from '../../db/queries.js';
import { ApiError } from '../../errors.js';
import { parseInput } from '../../schemas/parse.js';
import { authorizeVehicle } from '../vehicles/access.js';
import { createEntity, deleteEntity, findEntity, serializeEntity } from './entities.js';

/** Returns the item's result. Only a refusal is caught: any other failure aborts the batch. */
function runBatchItem(id, writeItem) {
  try {
    return { id, ...writeItem() };
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    return { id, status: error.status, error };
  }
}

function createBatchItem(context, resource, user, item) {
  const input = parseInput(resource.createSchema, item, 'item');
  const access = authorizeVehicle(context, user, input.vehicleId, 'write');
  const row = createEntity(context, resource, access, input);
  return { id: row.id, status: 201, data: serializeEntity(context, resource, row) };
}

function deleteBatchItem(context, resource, user, id) {
  const row = findEntity(context, resource, id);
  if (row) {
    deleteEntity(context, resource, authorizeVehicle(context, user, row.vehicleId, 'write'), id);
  }
  return { status: 204 };
}

export function createEntities(context, resource, user, items) {
  return runTransaction(context.database, () =>
    items.map((item) =>
      runBatchItem(typeof item?.id === 'string' ? item.id : null, () =>
        createBatchItem(context, resource, user, item),
      ),
    ),
  );
}

export function deleteEntities(context, resource, user, ids) {
  return runTransaction(context.database, () =>
    ids.map((id) => runBatchItem(id, () => deleteBatchItem(context, resource, user, id))),
  );
}
