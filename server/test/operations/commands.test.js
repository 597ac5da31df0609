import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { backupCommands } from '../../src/commands/backup.js';
import { premiumCommands } from '../../src/commands/premium.js';
import { prepareDataDirectory } from '../../src/dataDirectory.js';
import { addRecord, getChanges, startServerWithVehicle } from '../support/fixtures.js';
import { createTemporaryDirectory, runCommand } from '../support/processes.js';
import { createClient, startTestServer } from '../support/testServer.js';

const { backup, restore } = backupCommands;

async function startServerOnDisk() {
  const dataDirectory = createTemporaryDirectory();
  return { dataDirectory, ...(await startServerWithVehicle({ dataDirectory })) };
}

async function startRestoredServer(backupDirectory, { token }) {
  const dataDirectory = createTemporaryDirectory();
  await restore.run({ dataDirectory }, backupDirectory);
  const server = await startTestServer({ dataDirectory });
  return { server, client: createClient(server.url, token) };
}

describe('backup and restore', () => {
  test("a running server's records and files come back as of the backup", async () => {
    const { dataDirectory, server, owner, vehicle } = await startServerOnDisk();
    const backupDirectory = createTemporaryDirectory();
    await addRecord(owner, vehicle);
    await server.context.fileStore.write('invoice', 'content');
    const changes = await getChanges(owner, vehicle);

    await runCommand(dataDirectory, 'backup', backupDirectory);
    await addRecord(owner, vehicle);
    const restored = await startRestoredServer(backupDirectory, owner);

    expect(await getChanges(restored.client, vehicle)).toEqual(changes);
    expect(readFileSync(restored.server.context.fileStore.getPath('invoice'), 'utf8')).toBe(
      'content',
    );
  });

  test('each restore starts its own epoch', async () => {
    const { dataDirectory, owner } = await startServerOnDisk();
    const backupDirectory = createTemporaryDirectory();
    await backup.run({ dataDirectory }, backupDirectory);
    const first = await startRestoredServer(backupDirectory, owner);
    const second = await startRestoredServer(backupDirectory, owner);

    const responses = await Promise.all(
      [owner, first.client, second.client].map((client) => client.get('/vehicles').expect(200)),
    );

    expect(new Set(responses.map(({ body }) => body.epoch)).size).toBe(3);
  });

  test('a restore never overwrites existing data', async () => {
    const { dataDirectory } = await startServerOnDisk();
    const backupDirectory = createTemporaryDirectory();
    await backup.run({ dataDirectory }, backupDirectory);
    await expect(restore.run({ dataDirectory }, backupDirectory)).rejects.toThrow('is not empty');
  });

  test('a backup of a directory without a database fails', async () => {
    const result = backup.run(
      { dataDirectory: createTemporaryDirectory() },
      createTemporaryDirectory(),
    );
    await expect(result).rejects.toThrow('does not exist');
  });

  test('a corrupt backup is refused and leaves the data directory empty', async () => {
    const [dataDirectory, backupDirectory] = [
      createTemporaryDirectory(),
      createTemporaryDirectory(),
    ];
    writeFileSync(prepareDataDirectory(backupDirectory).databasePath, 'x'.repeat(4096));
    await expect(restore.run({ dataDirectory }, backupDirectory)).rejects.toThrow('not a database');
    expect(readdirSync(dataDirectory)).toEqual([]);
  });
});

describe('grant-premium', () => {
  const grantPremium = async (...commandArguments) =>
    premiumCommands['grant-premium'].run(...commandArguments);

  test('applies to a running server', async () => {
    const { dataDirectory, owner } = await startServerOnDisk();
    await grantPremium({ dataDirectory }, 'Owner@example.com', '2030-12-31');
    expect((await owner.get('/me')).body.premiumUntil).toBe('2030-12-31T23:59:59.999Z');
  });

  test.each([
    ['unknown@example.com', '2030-12-31', 'No account'],
    ['owner@example.com', '2030-02-30', 'LAST_DATE'],
  ])('refuses %s until %s', async (email, lastDate, message) => {
    const { dataDirectory } = await startServerOnDisk();
    await expect(grantPremium({ dataDirectory }, email, lastDate)).rejects.toThrow(message);
  });
});

test('an unknown command fails with the usage', async () => {
  await expect(runCommand(createTemporaryDirectory(), 'help')).rejects.toThrow(
    'grant-premium EMAIL LAST_DATE',
  );
});
