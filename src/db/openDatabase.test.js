import { createSqliteStandIn } from '../../dev/standIns/sqlite';
import { getLocalValue, setLocalValue } from './localValues';
import { openDatabase } from './openDatabase';

let connection;
let database;

beforeEach(async () => {
  connection = await createSqliteStandIn().open('test.db');
  database = await openDatabase(connection);
});

function writeThenFail() {
  return database.write(async (db) => {
    await setLocalValue(db, 'key', 1);
    await new Promise((resolve) => setTimeout(resolve, 5));
    throw new Error('interrupted');
  });
}

test('a read never sees a transaction that later fails', async () => {
  const failure = expect(writeThenFail()).rejects.toThrow('interrupted');
  expect(await getLocalValue(database.reader, 'key')).toBeNull();
  await failure;
});

test('concurrent transactions run one after the other', async () => {
  const increment = () =>
    database.write(async (db) =>
      setLocalValue(db, 'count', (await getLocalValue(db, 'count')) + 1),
    );
  await Promise.all([increment(), increment(), increment()]);
  expect(await getLocalValue(database.reader, 'count')).toBe(3);
});

test('subscribers hear only of transactions that wrote', async () => {
  const listener = jest.fn();
  database.subscribe(listener);
  await database.write((db) => getLocalValue(db, 'key'));
  await database.write((db) => setLocalValue(db, 'key', 1), { topic: 'test' });
  expect(listener.mock.calls).toEqual([['test']]);
});

test('the reader refuses to write', async () => {
  await expect(setLocalValue(database.reader, 'key', 1)).rejects.toThrow();
});

test('a database from a newer version of the app is refused', async () => {
  await connection.execute('PRAGMA user_version = 999');
  await expect(openDatabase(connection)).rejects.toThrow('version 999 is newer');
});
