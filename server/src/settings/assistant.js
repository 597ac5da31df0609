import { z } from 'zod';
import { MAX_MODEL_TIMEOUT_SECONDS } from '../../../domain/assistant.js';

export const assistantSettings = {
  MODEL_SERVER_URL: z.url({ protocol: /^https?$/ }).optional(),
  MODEL_NAME: z.string().optional(),
  MODEL_SERVER_API_KEY: z.string().optional(),
  MODEL_TIMEOUT_SECONDS: z.coerce.number().positive().max(MAX_MODEL_TIMEOUT_SECONDS).default(30),
};
