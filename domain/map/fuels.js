/** The fuels that stations publish a price for, in display order. */
export const STATION_FUELS = {
  e10: { label: 'E10', energyType: 'petrol' },
  diesel: { label: 'Diesel', energyType: 'diesel' },
  sp95: { label: 'SP95', energyType: 'petrol' },
  sp98: { label: 'SP98', energyType: 'petrol' },
  e85: { label: 'E85', energyType: 'petrol' },
  lpg: { label: 'LPG', energyType: 'lpg' },
};
export const STATION_FUEL_KEYS = Object.keys(STATION_FUELS);

export const STATION_SERVICE_LABELS = {
  air: 'Tyre inflation',
  car_wash: 'Car wash',
  repair: 'Repairs',
  charging: 'EV charging',
  cng: 'CNG',
  truck_lane: 'Truck lane',
  shop: 'Shop',
  food: 'Food',
  toilets: 'Toilets',
  cash_machine: 'Cash machine',
  bottled_gas: 'Bottled gas',
};
export const STATION_SERVICES = Object.keys(STATION_SERVICE_LABELS);
