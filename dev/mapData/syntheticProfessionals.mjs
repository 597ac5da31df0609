import Papa from 'papaparse';
import { createRandom } from '../random.mjs';
import { createPhoneNumber, formatAddress, listLocations } from './syntheticValues.mjs';

const GARAGE = {
  prefix: 'Garage',
  professions: 'repair',
  specialties: ['brakes', 'oil_change', 'diagnostics', 'air_conditioning', 'electric_vehicles'],
  services: ['Courtesy car', 'Pick-up and delivery', 'Manufacturer servicing'],
};
const BUSINESS_MODELS = [
  GARAGE,
  GARAGE,
  { ...GARAGE, prefix: 'Atelier', professions: 'repair|towing' },
  {
    prefix: 'Pneus',
    professions: 'tyres',
    specialties: ['tyres', 'alignment', 'brakes'],
    services: ['Seasonal tyre storage', 'Puncture repair'],
  },
  {
    prefix: 'Carrosserie',
    professions: 'body_shop',
    specialties: ['bodywork', 'painting', 'glass'],
    services: ['Insurance claims', 'Courtesy car'],
  },
  {
    prefix: 'Motos',
    professions: 'motorcycle',
    specialties: ['tyres', 'brakes', 'oil_change'],
    services: ['Winter storage'],
  },
  { prefix: 'Contrôle', professions: 'inspection', specialties: [], services: ['Free retest'] },
  { prefix: 'Lavage', professions: 'car_wash', specialties: [], services: ['Interior cleaning'] },
];

/** Returns a directory in the format of the operator's CSV. */
export function createProfessionalsCsv({ cities, countPerCity }) {
  const random = createRandom(303);
  const rows = listLocations(random, cities, countPerCity).map((location, index) => {
    const model = random.pickItem(BUSINESS_MODELS);
    return {
      id: `demo-${index}`,
      name: `${model.prefix} ${location.district}`,
      professions: model.professions,
      specialties: random.pickSubset(model.specialties, 0.7).join('|'),
      services: random.pickSubset(model.services, 0.7).join('|'),
      mobile_service: random.pickItem(['yes', 'no', 'no', '']),
      phone: createPhoneNumber(random),
      email: random.getBoolean(0.8) ? 'workshop@example.com' : '',
      website: random.getBoolean(0.8) ? 'https://example.com' : '',
      address: formatAddress(location),
      opening_hours: 'Mo-Fr 08:00-18:30; Sa 09:00-12:00',
      lat: location.lat,
      lng: location.lng,
    };
  });
  return Papa.unparse(rows);
}
