const WORKSHOP = 'Garage des Canuts';

const createService = (daysAgo, title, amountMinor, partIds, notes = '') => ({
  daysAgo,
  title,
  amountMinor,
  partIds,
  notes,
  vendor: WORKSHOP,
});

/** `odometer` is today's; the history is generated backwards from it. */
export const DEMO_PROFILES = [
  {
    vehicle: {
      type: 'car',
      make: 'Renault',
      model: 'Clio',
      year: 2019,
      plate: 'GH-482-KT',
      vin: 'VF1RJA00000000001',
      fuelType: 'petrol',
      fiscalPower: 5,
    },
    odometer: 59_100,
    kmPerDay: 41,
    insuranceMinor: 4800,
    fills: {
      energyType: 'petrol',
      economy: 5.9,
      unitPrice: 1.79,
      daysPerFill: 10,
      stations: ['Station des Brotteaux', 'Relais de Dardilly', 'Station Gerland'],
    },
    services: [
      createService(700, 'Annual service', 24_900, [
        'engine_oil',
        'air_filter',
        'spark_plugs',
        'brake_fluid',
      ]),
      createService(520, 'Two front tyres', 21_800, ['tyre_front']),
      createService(410, 'Roadworthiness inspection', 7900, [], 'Passed with no defect.'),
      createService(
        345,
        'Oil change',
        12_900,
        ['engine_oil', 'cabin_filter'],
        '5W-30, 4.2 litres.',
      ),
      createService(118, 'New battery', 16_500, ['battery']),
      createService(
        23,
        'Front brake pads',
        21_600,
        ['brake_front'],
        'Discs are good for another 20,000 km.',
      ),
    ],
  },
  {
    vehicle: {
      type: 'car',
      make: 'Peugeot',
      model: 'e-208',
      year: 2023,
      plate: 'FR-917-ZD',
      vin: 'VR3UHZKX000000002',
      fuelType: 'electric',
      fiscalPower: 4,
    },
    odometer: 23_480,
    kmPerDay: 26,
    insuranceMinor: 5400,
    fills: {
      energyType: 'electricity',
      economy: 15.6,
      unitPrice: 0.26,
      daysPerFill: 8,
      stations: ['Home', 'Home', 'Borne Confluence'],
    },
    services: [
      createService(480, 'First service', 9500, ['cabin_filter', 'brake_fluid']),
      createService(75, 'Wiper blades', 3400, ['wipers']),
    ],
  },
];
