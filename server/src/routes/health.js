import { z } from 'zod';
import { getEpoch } from '../db/epoch.js';

export const healthRoutes = [
  {
    method: 'get',
    path: '/health',
    summary: 'Report that the server is ready and can read its database',
    access: 'public',
    response: { status: 200, schema: z.object({ status: z.literal('ok') }) },
    handle({ database }) {
      getEpoch(database);
      return { status: 'ok' };
    },
  },
];
