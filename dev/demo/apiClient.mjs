import { RECORD_LIMITS } from '../../domain/records.js';

/** A JSON client of the API at `url`. A response other than 2xx throws. */
export function createApiClient(url, token) {
  async function request(method, path, body) {
    const isForm = body instanceof FormData;
    const response = await fetch(`${url}${path}`, {
      method,
      headers: {
        Authorization: `Bearer ${token}`,
        ...(!isForm && { 'Content-Type': 'application/json' }),
      },
      body: isForm ? body : JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
    return text ? JSON.parse(text) : null;
  }

  async function createRecords(vehicleId, records) {
    for (let start = 0; start < records.length; start += RECORD_LIMITS.maxBatchSize) {
      const batch = records.slice(start, start + RECORD_LIMITS.maxBatchSize);
      const items = batch.map((record) => ({ ...record, vehicleId }));
      const results = (await request('POST', '/records/batch', { items })).items;
      const failure = results.find(({ error }) => error);
      if (failure)
        throw new Error(`POST /records/batch refused an item: ${JSON.stringify(failure)}`);
    }
  }

  return {
    get: (path) => request('GET', path),
    post: (path, body) => request('POST', path, body),
    patch: (path, body) => request('PATCH', path, body),
    delete: (path) => request('DELETE', path),
    createRecords,
  };
}

/** Signs in to the dev server at `url` without a code. Returns a client with its `session`. */
export async function signInToDevServer(url, { email, premium, preferences }) {
  const session = await createApiClient(url).post('/dev/sessions', { email, premium, preferences });
  return { ...createApiClient(url, session.token), session, user: session.user };
}
