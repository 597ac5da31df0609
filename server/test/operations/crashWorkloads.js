import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { uploadFile } from '../documents/documentFixtures.js';
import {
  addRecord,
  addRecurringExpense,
  addTripSummary,
  addVehicle,
  buildRecord,
  startTransfer,
} from '../support/fixtures.js';

export const BATCH_SIZE = 25;

const PNG_BYTES = await sharp({ create: { width: 64, height: 64, channels: 3, background: 'red' } })
  .png()
  .toBuffer();

// Each workload makes one write and returns its id once the server has acknowledged it.
export const WORKLOADS = {
  async records({ seller, vehicle }) {
    return (await addRecord(seller, vehicle)).id;
  },

  async batches({ seller, vehicle }) {
    const title = randomUUID();
    const items = Array.from({ length: BATCH_SIZE }, () => buildRecord(vehicle, { title }));
    await seller.post('/records/batch', { items }).expect(200);
    return title;
  },

  async uploads({ seller, vehicle }) {
    const upload = uploadFile(seller, {
      vehicleId: vehicle.id,
      bytes: PNG_BYTES,
      name: 'photo.png',
    });
    return (await upload.expect(201)).body.id;
  },

  async transfers({ seller, buyer }) {
    const vehicle = await addVehicle(seller);
    await addTripSummary(seller, vehicle);
    await addRecurringExpense(seller, vehicle);
    const { id } = await startTransfer(seller, vehicle, buyer.user.email);
    await buyer.post(`/transfers/${id}/accept`).expect(200);
    return id;
  },
};
