import { listTableNames } from '../../../dev/server/databaseSnapshot.mjs';

/** Returns every row of every table, by table name. */
export function readAllRows(database) {
  const readRows = (name) => database.$client.prepare(`SELECT * FROM "${name}"`).all();
  return Object.fromEntries(listTableNames(database.$client).map((name) => [name, readRows(name)]));
}

export function dumpRowsAsText(database) {
  return JSON.stringify(readAllRows(database));
}
