import { z } from 'zod';

export const documentSettings = {
  SCAN_TIMEOUT_SECONDS: z.coerce.number().int().min(1).max(3600).optional(),
  ACCOUNT_STORAGE_GIGABYTES: z.coerce.number().positive().optional(),
};
