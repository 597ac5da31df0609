import { once } from 'node:events';
import { createServer } from 'node:http';

/** Listens, and returns `{ url, close }`. `close` gives open requests `gracePeriodMs` to finish. */
export async function startHttpServer(handleRequest, { host, port, gracePeriodMs }) {
  const server = createServer(handleRequest).listen(port, host);
  await once(server, 'listening');

  async function close() {
    const timer = setTimeout(() => server.closeAllConnections(), gracePeriodMs);
    await new Promise((resolve) => server.close(resolve));
    clearTimeout(timer);
  }

  const urlHost = host.includes(':') ? `[${host}]` : host;
  return { url: `http://${urlHost}:${server.address().port}`, close };
}
