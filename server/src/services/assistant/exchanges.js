import { and, desc, eq, notExists, notInArray } from 'drizzle-orm';
import { MAX_EXCHANGE_COUNT } from '../../../../domain/assistant.js';
import { chatExchanges, chatExchangeVehicles } from '../../db/schema/assistant.js';
import { listVehicleAccess } from '../vehicles/access.js';

/**
 * Selects the user's exchanges, newest first, without those on a vehicle that they can no longer
 * read.
 */
function selectExchanges(context, user, condition) {
  const { database } = context;
  const readableIds = listVehicleAccess(context, user).map(({ vehicle }) => vehicle.id);
  const unreadableVehicles = database
    .select()
    .from(chatExchangeVehicles)
    .where(
      and(
        eq(chatExchangeVehicles.exchangeSequence, chatExchanges.sequence),
        notInArray(chatExchangeVehicles.vehicleId, readableIds),
      ),
    );
  return database
    .select()
    .from(chatExchanges)
    .where(and(eq(chatExchanges.userId, user.id), notExists(unreadableVehicles), condition))
    .orderBy(desc(chatExchanges.sequence));
}

export function listExchanges(context, user) {
  return selectExchanges(context, user).all().reverse();
}

export function findLatestExchange(context, user) {
  return selectExchanges(context, user).limit(1).get();
}

export function findExchange(context, user, questionId) {
  return selectExchanges(context, user, eq(chatExchanges.questionId, questionId)).get();
}

/**
 * Stores an exchange on `vehicleIds`, and drops the oldest beyond the limit. Call in a transaction.
 */
export function storeExchange({ database }, values, vehicleIds) {
  const isOwn = eq(chatExchanges.userId, values.userId);
  // A retry can overlap the request that it repeats; the later answer stays.
  database
    .delete(chatExchanges)
    .where(and(isOwn, eq(chatExchanges.questionId, values.questionId)))
    .run();
  const exchange = database.insert(chatExchanges).values(values).returning().get();
  for (const vehicleId of vehicleIds) {
    database
      .insert(chatExchangeVehicles)
      .values({ exchangeSequence: exchange.sequence, vehicleId })
      .run();
  }

  const keptSequences = database
    .select({ sequence: chatExchanges.sequence })
    .from(chatExchanges)
    .where(isOwn)
    .orderBy(desc(chatExchanges.sequence))
    .limit(MAX_EXCHANGE_COUNT);
  database
    .delete(chatExchanges)
    .where(and(isOwn, notInArray(chatExchanges.sequence, keptSequences)))
    .run();
  return exchange;
}

export function deleteExchanges({ database }, userId) {
  database.delete(chatExchanges).where(eq(chatExchanges.userId, userId)).run();
}

/** Returns the exchange's two ChatMessages: the question, then the answer. */
export function serializeExchange(exchange) {
  const { userId, vehicleId, createdAt, citedRecordIds } = exchange;
  const fields = { userId, vehicleId, createdAt };
  return [
    {
      ...fields,
      id: exchange.questionId,
      role: 'user',
      text: exchange.question,
      citedRecordIds: [],
    },
    { ...fields, id: exchange.answerId, role: 'assistant', text: exchange.answer, citedRecordIds },
  ];
}
