import { and, between, eq, getTableColumns, notExists, or, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';
import { getBoundsCenter, MAX_MAP_RESULT_COUNT } from '../../../../domain/map/bounds.js';
import { defineQuery } from '../../db/queries.js';
import { professionalImports, professionals } from '../../db/schema/professionals.js';
import { CREDITS } from '../../map/credits.js';

const { placeholder } = sql;
const overrides = alias(professionals, 'overrides');
const { source: sourceColumn, ...itemColumns } = getTableColumns(professionals);

/** Matches every row when the placeholder `name` is null. */
function matchListItem(column, name) {
  const value = placeholder(name);
  return sql`(${value} is null or ${value} in (select value from json_each(${column})))`;
}

function matchVisibleRows(database) {
  const override = database
    .select({ id: overrides.id })
    .from(overrides)
    .where(and(eq(overrides.source, 'operator'), eq(overrides.id, professionals.id)));
  return or(eq(sourceColumn, 'operator'), notExists(override));
}

const searchQuery = defineQuery((database) => {
  const latOffset = sql`(${professionals.lat} - ${placeholder('lat')})`;
  const lngOffset = sql`(${professionals.lng} - ${placeholder('lng')})`;
  return database
    .select(itemColumns)
    .from(professionals)
    .where(
      and(
        between(professionals.lat, placeholder('south'), placeholder('north')),
        between(professionals.lng, placeholder('west'), placeholder('east')),
        matchListItem(professionals.professions, 'profession'),
        matchListItem(professionals.specialties, 'specialty'),
        matchVisibleRows(database),
      ),
    )
    .orderBy(sql`${latOffset} * ${latOffset} + ${lngOffset} * ${lngOffset}`)
    .limit(MAX_MAP_RESULT_COUNT + 1);
});

const importsQuery = defineQuery((database) =>
  database.select().from(professionalImports).orderBy(professionalImports.importedAt),
);

export function searchProfessionals({ database }, { bounds, profession = null, specialty = null }) {
  const center = getBoundsCenter(bounds);
  const rows = searchQuery(database).all({ ...bounds, ...center, profession, specialty });
  const imports = importsQuery(database).all();
  return {
    status: imports.length > 0 ? 'ready' : 'notConfigured',
    items: rows.slice(0, MAX_MAP_RESULT_COUNT),
    isTruncated: rows.length > MAX_MAP_RESULT_COUNT,
    updatedAt: imports.at(-1)?.importedAt ?? null,
    credits: imports.some(({ source }) => source === 'osm') ? [CREDITS.openStreetMap] : [],
  };
}
