import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { onTestFinished } from 'vitest';

/** Returns a chat completion whose message has `content`. */
export function createCompletion(content) {
  const message = { role: 'assistant', content };
  return { object: 'chat.completion', choices: [{ index: 0, finish_reason: 'stop', message }] };
}

/**
 * Starts a loopback chat-completions server. `respond(request, response)` returns the JSON body, or
 * nothing when it writes, or withholds, the response itself. Returns its `url` and the `requests`.
 */
export async function startModelServer(respond) {
  const requests = [];
  const server = createServer(async (incoming, response) => {
    const request = { path: incoming.url, headers: incoming.headers, body: await json(incoming) };
    requests.push(request);
    const body = await respond(request, response);
    if (body) response.setHeader('Content-Type', 'application/json').end(JSON.stringify(body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  return { url: `http://127.0.0.1:${server.address().port}`, requests };
}
