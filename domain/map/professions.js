export const PROFESSION_LABELS = {
  repair: 'Garage',
  tyres: 'Tyre shop',
  inspection: 'Inspection centre',
  body_shop: 'Body shop',
  motorcycle: 'Motorcycle shop',
  car_wash: 'Car wash',
  parts: 'Parts shop',
  dealer: 'Dealer',
  towing: 'Breakdown service',
};
export const PROFESSIONS = Object.keys(PROFESSION_LABELS);

export const SPECIALTY_LABELS = {
  air_conditioning: 'Air conditioning',
  alignment: 'Wheel alignment',
  batteries: 'Batteries',
  bodywork: 'Bodywork',
  brakes: 'Brakes',
  diagnostics: 'Diagnostics',
  electric_vehicles: 'Electric vehicles',
  electrical: 'Electrics',
  exhaust: 'Exhaust',
  glass: 'Glass',
  oil_change: 'Oil change',
  painting: 'Painting',
  transmission: 'Transmission',
  trucks: 'Vans and trucks',
  tyres: 'Tyres',
};
export const SPECIALTIES = Object.keys(SPECIALTY_LABELS);
