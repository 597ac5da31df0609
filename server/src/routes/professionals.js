import { professionalSchema, professionSchema, specialtySchema } from '../schemas/map.js';
import { searchProfessionals } from '../services/map/searchProfessionals.js';
import { createMapSearchRoute } from './mapSearchRoute.js';

export const professionalRoutes = [
  createMapSearchRoute({
    path: '/professionals',
    summary: 'List the professionals in a bounding box, closest to its centre first',
    filterShape: { profession: professionSchema.optional(), specialty: specialtySchema.optional() },
    itemSchema: professionalSchema,
    search: searchProfessionals,
  }),
];
