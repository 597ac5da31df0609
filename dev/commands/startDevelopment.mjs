import { spawn } from 'node:child_process';
import { existsSync } from 'node:fs';

import { DEMO_EMAIL, EMPTY_EMAIL, TEST_LOGIN_CODE } from '../server/testLogins.mjs';

const serverPort = Number(process.env.PORT ?? 4000);
const previewPort = process.env.PREVIEW_PORT ?? '8081';

if (!existsSync('server/node_modules')) {
  console.error('The server has no packages yet. Run: npm ci --prefix server');
  process.exit(1);
}

const { startDemoServer } = await import('../demo/startDemoServer.mjs');
const server = await startDemoServer(serverPort);

console.log(`
Kilomark is starting.

  Preview   http://localhost:${previewPort} (narrow the window to a phone's width)
  Phone     scan the QR code below with a development build; see docs/phone.md
  Server    http://localhost:${serverPort}
  Sign in   ${DEMO_EMAIL} or ${EMPTY_EMAIL}, code ${TEST_LOGIN_CODE}
            Any other address works too: its code is printed here.
`);

const expoArguments = ['start', 'dev', '--offline', '--dev-client', '--port', previewPort];
const expo = spawn(process.execPath, ['node_modules/expo/bin/cli', ...expoArguments], {
  stdio: 'inherit',
  env: { ...process.env, EXPO_PUBLIC_API_PORT: String(serverPort), EXPO_NO_TELEMETRY: '1' },
});

for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => expo.kill(signal));
expo.on('exit', async (exitCode) => {
  await server.close();
  process.exit(exitCode ?? 0);
});
