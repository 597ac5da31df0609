import { randomUUID } from 'node:crypto';
import { memberships } from '../../src/db/schema/sharing.js';
import { startTestServer } from './testServer.js';

export function buildVehicle(fields) {
  return {
    id: randomUUID(),
    type: 'car',
    make: 'Peugeot',
    model: '308',
    plate: 'AB-123-CD',
    fuelType: 'diesel',
    odometer: 50_000,
    initialOdometerAt: '2026-01-01T00:00:00.000Z',
    ...fields,
  };
}

export function buildRecord(vehicle, fields) {
  return {
    id: randomUUID(),
    vehicleId: vehicle.id,
    kind: 'expense',
    date: '2026-06-01',
    amountMinor: 1250,
    currency: 'EUR',
    ...fields,
  };
}

export function buildRecurringExpense(vehicle, fields) {
  return {
    id: randomUUID(),
    vehicleId: vehicle.id,
    startDate: '2026-01-05',
    intervalMonths: 1,
    amountMinor: 3000,
    currency: 'EUR',
    category: 'insurance',
    ...fields,
  };
}

export function buildTripSummary(vehicle, fields) {
  return {
    tripId: randomUUID(),
    vehicleId: vehicle.id,
    date: '2026-06-10',
    startAt: '2026-06-10T08:00:00.000Z',
    endAt: '2026-06-10T08:20:00.000Z',
    distanceKm: 12,
    category: 'business',
    ...fields,
  };
}

export function buildReceipt({
  purchaseId = randomUUID(),
  expiresAt = '2026-07-15T12:00:00.000Z',
} = {}) {
  return { receipt: `fake-receipt|${purchaseId}|${expiresAt}` };
}

/** Posts `body`, requires status 201, and returns the created object. */
export async function postCreated(client, path, body) {
  const response = await client.post(path, body);
  if (response.status !== 201) throw new Error(`POST ${path}: ${response.status} ${response.text}`);
  return response.body;
}

export const addVehicle = (client, fields) =>
  postCreated(client, '/vehicles', buildVehicle(fields));

export const addRecord = (client, vehicle, fields) =>
  postCreated(client, '/records', buildRecord(vehicle, fields));

export const addRecurringExpense = (client, vehicle, fields) =>
  postCreated(client, '/recurring-expenses', buildRecurringExpense(vehicle, fields));

export const addTripSummary = (client, vehicle, fields) =>
  postCreated(client, '/trips/summaries', buildTripSummary(vehicle, fields));

export const inviteMember = (owner, vehicle, invitedEmail, role = 'editor') =>
  postCreated(owner, `/vehicles/${vehicle.id}/share`, { invitedEmail, role });

export const startTransfer = (owner, vehicle, toEmail) =>
  postCreated(owner, `/vehicles/${vehicle.id}/transfer`, { toEmail });

export function getLatestInvitationCode({ mailbox }) {
  return /\w{4}-\w{4}-\w{4}$/.exec(mailbox.at(-1).text)[0];
}

/** Signs in a new user with a membership of `vehicle`; the client also has its `membershipId`. */
export function addMember(server, vehicle, role, { status = 'active', ...signInOptions } = {}) {
  const client = server.signIn(signInOptions);
  const membership = {
    id: randomUUID(),
    vehicleId: vehicle.id,
    userId: client.user.id,
    invitedEmail: client.user.email,
    role,
    status,
    createdAt: vehicle.createdAt,
  };
  server.database.insert(memberships).values(membership).run();
  return { ...client, membershipId: membership.id };
}

/** Starts a server with one Premium `owner` and their `vehicle`. */
export async function startServerWithVehicle(overrides) {
  const server = await startTestServer(overrides);
  const owner = server.signIn({ email: 'owner@example.com', premium: true });
  return { server, owner, vehicle: await addVehicle(owner) };
}

export async function getChanges(client, vehicle, since = 0) {
  const response = await client.get(`/vehicles/${vehicle.id}/changes?since=${since}`).expect(200);
  return response.body;
}

export async function listVehicles(client) {
  const response = await client.get('/vehicles').expect(200);
  return response.body.items;
}

export async function getVehicle(client, vehicle) {
  const response = await client.get(`/vehicles/${vehicle.id}`).expect(200);
  return response.body;
}

/** The part of a response that identifies a refusal, for `toMatchObject`. */
export function describeError(status, code) {
  return { status, body: { error: { code } } };
}

export function describeFieldError(field) {
  return { status: 400, body: { error: { code: 'validation_failed', details: [{ field }] } } };
}
