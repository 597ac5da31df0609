import { index, integer, primaryKey, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const professionals = sqliteTable(
  'professionals',
  {
    /** 'osm' or 'operator'. An operator row hides the OpenStreetMap row that has its id. */
    source: text().notNull(),
    id: text().notNull(),
    lat: real().notNull(),
    lng: real().notNull(),
    name: text(),
    professions: text({ mode: 'json' }).notNull(),
    specialties: text({ mode: 'json' }).notNull(),
    services: text({ mode: 'json' }).notNull(),
    mobileService: integer({ mode: 'boolean' }),
    phone: text(),
    email: text(),
    website: text(),
    address: text(),
    openingHours: text(),
  },
  (table) => [
    primaryKey({ columns: [table.source, table.id] }),
    index('professionals_position').on(table.lat, table.lng),
  ],
);

/** The latest import of each source. */
export const professionalImports = sqliteTable('professional_imports', {
  source: text().primaryKey(),
  importedAt: text().notNull(),
});
