import { startDevServer } from './startDevServer.mjs';

const server = await startDevServer();
process.send(server.url);
process.on('disconnect', () => server.close());
