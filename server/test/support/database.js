/** Returns every row of every table, by table name. */
export function readAllRows({ $client: client }) {
  const tables = client
    .pragma('main.table_list')
    .filter(({ type, name }) => type === 'table' && !name.startsWith('sqlite_'));
  return Object.fromEntries(
    tables.map(({ name }) => [name, client.prepare(`SELECT * FROM "${name}"`).all()]),
  );
}

export function dumpRowsAsText(database) {
  return JSON.stringify(readAllRows(database));
}
