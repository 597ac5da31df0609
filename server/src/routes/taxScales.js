import { z } from 'zod';
import { TAX_SCALE_SET } from '../../../domain/allowance/taxScales.js';

const bandSchema = z.object({
  maxKm: z.number().nullable().meta({ description: 'Inclusive; null on the last band.' }),
  rate: z.number().meta({ description: 'Euros per km.' }),
  fixed: z.number().meta({ description: 'Euros.' }),
});

const taxScaleSchema = z
  .object({
    year: z.int().meta({ description: 'The year of travel.' }),
    powerBand: z.string(),
    bands: z.array(bandSchema),
    electricBonusPercent: z.number(),
    isProvisional: z.boolean().meta({ description: "True until the year's table is published." }),
    legalReference: z.string(),
  })
  .meta({ id: 'TaxScale' });

const taxScaleSetSchema = z
  .object({ version: z.int(), items: z.array(taxScaleSchema) })
  .meta({ id: 'TaxScaleSet' });

export const taxScaleRoutes = [
  {
    method: 'get',
    path: '/tax-scales',
    summary: 'List the French mileage scales of every year and power band',
    access: 'user',
    response: { status: 200, schema: taxScaleSetSchema },
    handle: () => TAX_SCALE_SET,
  },
];
