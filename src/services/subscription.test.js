import { createNetworkError } from '../../dev/standIns/network';
import { createDevice, syncDevices } from '../../dev/testing/devices';
import { addRecord, addVehicle } from '../../dev/testing/logbookFixtures';
import { editOffline } from '../../dev/testing/networkFaults';
import { getUser } from './profile';
import {
  getAnnualSavingPercent,
  getStoreSubscription,
  listPlans,
  purchasePlan,
  restorePurchase,
  startReceiptSync,
} from './subscription';

const RECEIPTS_PATH = '/billing/receipts';

async function createBuyer() {
  const device = await createDevice({ premium: false });
  const [plan] = await listPlans(device.account);
  return { ...device, plan, ...device.adapters };
}

const getPremiumUntil = async ({ account }) => (await getUser(account)).premiumUntil;

function failReceiptRequests({ network }) {
  network.intercept = (config, send) =>
    config.url === RECEIPTS_PATH ? Promise.reject(createNetworkError(config)) : send(config);
}

/** Syncs with the receipt task running, and resolves once the task has stored a user. */
async function syncReceipt(device) {
  const { account } = device;
  const stop = startReceiptSync(account);
  await syncDevices(device);
  await new Promise((resolve) => account.database.subscribe(resolve));
  stop();
}

test('the annual plan comes first', async () => {
  const plans = await listPlans((await createBuyer()).account);
  expect(plans.map(({ period }) => period)).toEqual(['annual', 'monthly']);
});

test('no plan is offered when the server cannot verify a purchase', async () => {
  const { account, network } = await createBuyer();
  network.intercept = async () => ({ status: 200, data: { canVerifyReceipts: false } });
  expect(await listPlans(account)).toEqual([]);
});

test.each([
  [{ monthly: 299, annual: 2399 }, 33],
  [{ monthly: 299, annual: 3999 }, 0],
  [{ annual: 2399 }, 0],
])('the annual saving of %j is %i%%', (amounts, expected) => {
  const plans = Object.entries(amounts).map(([period, amountMinor]) => ({ period, amountMinor }));
  expect(getAnnualSavingPercent(plans)).toBe(expected);
});

test('a purchase sets Premium on the server and on the phone', async () => {
  const buyer = await createBuyer();
  await purchasePlan(buyer.account, buyer.plan);
  const { expiresAt } = await getStoreSubscription(buyer.account);
  expect(await getPremiumUntil(buyer)).toBe(expiresAt);
  expect((await buyer.api.get('/me')).premiumUntil).toBe(expiresAt);
});

test('a declined purchase changes nothing', async () => {
  const buyer = await createBuyer();
  buyer.billing.setOutcome('decline');
  await expect(purchasePlan(buyer.account, buyer.plan)).rejects.toMatchObject({
    code: 'purchase_declined',
  });
  await syncDevices(buyer);
  expect(await getPremiumUntil(buyer)).toBeNull();
});

test('a cancelled purchase changes nothing and is no error', async () => {
  const buyer = await createBuyer();
  buyer.billing.setOutcome('cancel');
  await purchasePlan(buyer.account, buyer.plan);
  expect(await getPremiumUntil(buyer)).toBeNull();
});

test('the store does not charge while the server is unreachable', async () => {
  const { account, billing, network, plan } = await createBuyer();
  network.setOnline(false);
  await expect(purchasePlan(account, plan)).rejects.toMatchObject({ code: 'unreachable' });
  expect(await billing.status()).toBeNull();
});

test('a receipt that the server rejects grants nothing', async () => {
  const buyer = await createBuyer();
  buyer.billing.purchase = async () => ({ receipt: 'unknown', expiresAt: '2100-01-01T00:00:00Z' });
  await expect(purchasePlan(buyer.account, buyer.plan)).rejects.toMatchObject({
    code: 'invalid_receipt',
  });
  expect(await getPremiumUntil(buyer)).toBeNull();
});

test('a purchase whose receipt did not arrive is activated after the next sync', async () => {
  const buyer = await createBuyer();
  failReceiptRequests(buyer);
  await expect(purchasePlan(buyer.account, buyer.plan)).rejects.toMatchObject({
    code: 'activation_pending',
  });
  buyer.network.intercept = (config, send) => send(config);
  await syncReceipt(buyer);
  expect(await getPremiumUntil(buyer)).toBe((await buyer.billing.status()).expiresAt);
});

test('a renewal extends Premium after the next sync', async () => {
  const buyer = await createBuyer();
  await purchasePlan(buyer.account, buyer.plan);
  buyer.billing.renewSubscription();
  await syncReceipt(buyer);
  expect(await getPremiumUntil(buyer)).toBe((await buyer.billing.status()).expiresAt);
});

test('edits that the lapsed plan refused are sent once the receipt arrives', async () => {
  const buyer = await createBuyer();
  await addVehicle(buyer.account);
  const record = await editOffline(buyer, async (account) =>
    addRecord(account, await addVehicle(account)),
  );
  await syncDevices(buyer);
  await purchasePlan(buyer.account, buyer.plan);
  await syncDevices(buyer);
  expect((await buyer.api.get(`/records/${record.id}`)).id).toBe(record.id);
});

test('Restore activates the subscription that the store holds', async () => {
  const buyer = await createBuyer();
  const { expiresAt } = await buyer.billing.purchase(buyer.plan);
  await restorePurchase(buyer.account);
  expect(await getPremiumUntil(buyer)).toBe(expiresAt);
});

test('Restore finds nothing in an expired subscription', async () => {
  const { account, billing, clock, plan } = await createBuyer();
  clock.setTime((await billing.purchase(plan)).expiresAt);
  expect(await restorePurchase(account)).toBe(false);
});

test('a subscription cannot be restored to a second account', async () => {
  const [buyer, other] = [await createBuyer(), await createBuyer()];
  await purchasePlan(buyer.account, buyer.plan);
  other.billing.store.setState(buyer.billing.store.getState());
  await expect(restorePurchase(other.account)).rejects.toMatchObject({ code: 'receipt_in_use' });
});
