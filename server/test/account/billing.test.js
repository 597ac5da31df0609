import { expect, test } from 'vitest';
import { buildReceipt, describeError, describeFieldError } from '../support/fixtures.js';
import { startTestServer } from '../support/testServer.js';

const EXPIRES_AT = '2027-06-15T12:00:00.000Z';

const signInToNewServer = async (overrides) => (await startTestServer(overrides)).signIn();
const postReceipt = (client, purchase) => client.post('/billing/receipts', buildReceipt(purchase));

test("a verified receipt sets premiumUntil to the purchase's expiry", async () => {
  const client = await signInToNewServer();
  const response = await postReceipt(client, { expiresAt: EXPIRES_AT });
  expect(response.body.premiumUntil).toBe(EXPIRES_AT);
});

test('a renewal of the same purchase extends Premium', async () => {
  const client = await signInToNewServer();
  await postReceipt(client, { purchaseId: 'subscription' });
  const response = await postReceipt(client, { purchaseId: 'subscription', expiresAt: EXPIRES_AT });
  expect(response.body.premiumUntil).toBe(EXPIRES_AT);
});

test('an older receipt does not shorten Premium', async () => {
  const client = await signInToNewServer();
  await postReceipt(client, { expiresAt: EXPIRES_AT });
  const response = await postReceipt(client, { expiresAt: '2026-07-01T00:00:00.000Z' });
  expect(response.body.premiumUntil).toBe(EXPIRES_AT);
});

test('a rejected receipt changes nothing', async () => {
  const client = await signInToNewServer();
  const response = await client.post('/billing/receipts', { receipt: 'unknown' });
  expect(response).toMatchObject(describeError(422, 'invalid_receipt'));
  expect((await client.get('/me')).body.premiumUntil).toBeNull();
});

test('a purchase serves one account', async () => {
  const server = await startTestServer();
  await postReceipt(server.signIn(), { purchaseId: 'subscription' });
  const response = await postReceipt(server.signIn(), { purchaseId: 'subscription' });
  expect(response).toMatchObject(describeError(409, 'receipt_in_use'));
});

test('a client cannot set premiumUntil', async () => {
  const client = await signInToNewServer();
  const response = await client.patch('/me', { premiumUntil: EXPIRES_AT });
  expect(response).toMatchObject(describeFieldError('premiumUntil'));
});

test('purchases are unavailable without a verifier', async () => {
  const client = await signInToNewServer({ receiptVerifier: undefined });
  expect((await client.get('/billing')).body).toEqual({ canVerifyReceipts: false });
  expect(await postReceipt(client)).toMatchObject(describeError(503, 'purchases_unavailable'));
});

test('an unreachable store gives 503', async () => {
  const receiptVerifier = { verify: () => Promise.reject(new Error('ETIMEDOUT')) };
  const client = await signInToNewServer({ receiptVerifier });
  expect(await postReceipt(client)).toMatchObject(describeError(503, 'store_unavailable'));
});
