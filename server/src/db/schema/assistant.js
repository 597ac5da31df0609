import {
  index,
  integer,
  primaryKey,
  sqliteTable,
  text,
  uniqueIndex,
} from 'drizzle-orm/sqlite-core';
import { createUserIdColumn } from './accounts.js';
import { createVehicleIdColumn } from './vehicles.js';

/** A question and its answer: two ChatMessages in the API. */
export const chatExchanges = sqliteTable(
  'chat_exchanges',
  {
    sequence: integer().primaryKey({ autoIncrement: true }),
    userId: createUserIdColumn().notNull(),
    /** The chat's vehicle filter. */
    vehicleId: createVehicleIdColumn(),
    questionId: text().notNull(),
    question: text().notNull(),
    /** The question's interpretation, which the next one can follow up. */
    query: text({ mode: 'json' }).notNull(),
    answerId: text().notNull(),
    answer: text().notNull(),
    citedRecordIds: text({ mode: 'json' }).notNull(),
    createdAt: text().notNull(),
  },
  (table) => [
    uniqueIndex('chat_exchanges_question').on(table.userId, table.questionId),
    index('chat_exchanges_vehicle').on(table.vehicleId),
  ],
);

/** The vehicles whose data an answer draws on. */
export const chatExchangeVehicles = sqliteTable(
  'chat_exchange_vehicles',
  {
    exchangeSequence: integer()
      .notNull()
      .references(() => chatExchanges.sequence, { onDelete: 'cascade' }),
    vehicleId: createVehicleIdColumn().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.exchangeSequence, table.vehicleId] }),
    index('chat_exchange_vehicles_vehicle').on(table.vehicleId),
  ],
);
