import { getPartLabel } from '../../../../domain/parts/catalog.js';

// A topic is what a question is about. `label` follows "spent on"; `phrases` name it in a question
// or a record's title, with the French that garages print; `parent` is the broader topic; and
// `kind`, `energyType`, `category` or `partKey` is the record field that decides a match.

const defineEnergy = (energyType, label, phrases) => ({
  label,
  phrases,
  parent: 'fuel',
  energyType,
});
const defineCategory = (category, label, phrases) => ({ label, phrases, category });
const defineWork = (label, phrases) => ({ label, phrases, parent: 'maintenance' });
const definePart = (partKey, phrases, parent = 'maintenance') => ({
  label: getPartLabel(partKey).replace(/^\p{Lu}/u, (letter) => letter.toLowerCase()),
  phrases,
  parent,
  partKey,
});

export const TOPICS = {
  fuel: {
    label: 'fuel',
    kind: 'fuel',
    phrases: `fuel, gas, fill, filled, filling, fillup, refill, refilled, refuel, refuelled, refueled,
      refuelling, refueling, fuelled, fueled, fuelling, fueling, tank, tanked, tankful, energy,
      at the pump, top up, topped up, carburant, plein`,
  },
  petrol: defineEnergy('petrol', 'petrol', 'petrol, gasoline, unleaded, essence'),
  diesel: defineEnergy('diesel', 'diesel', 'diesel, gazole'),
  lpg: defineEnergy('lpg', 'LPG', 'lpg, gpl, autogas'),
  cng: defineEnergy('cng', 'CNG', 'cng, natural gas'),
  electricity: defineEnergy(
    'electricity',
    'charging',
    `electricity, electric, charge, charged, charging, recharge, recharged, recharging, plug in,
      plugged in, charge the battery, charged the battery, charging the battery, battery charging`,
  ),

  insurance: defineCategory(
    'insurance',
    'insurance',
    'insurance, insure, insured, insuring, insurer, insurance policy, policy, premium, assurance',
  ),
  tolls: defineCategory(
    'tolls',
    'tolls',
    'toll, toll road, motorway toll, highway toll, motorway fee, vignette, peage',
  ),
  parking: defineCategory('parking', 'parking', 'parking, park, parked, car park, stationnement'),
  wash: defineCategory(
    'wash',
    'washing',
    'wash, washed, washing, carwash, clean, cleaned, cleaning, valet, lavage',
  ),
  tax: defineCategory('tax', 'tax', 'tax, taxed, road tax'),
  fines: defineCategory(
    'fines',
    'fines',
    `fine, fined, penalty, ticket, speeding, speeding ticket, speeding fine,
    parking ticket, parking fine, amende`,
  ),
  financing: defineCategory(
    'financing',
    'financing',
    'financing, finance, loan, lease, leasing, repayment',
  ),
  accessories: defineCategory('accessories', 'accessories', 'accessory'),
  other: defineCategory(
    'other',
    'other expenses',
    'other expense, other cost, miscellaneous, misc',
  ),

  maintenance: {
    label: 'maintenance',
    kind: 'maintenance',
    phrases: `maintenance, maintainance, maintain, maintained, maintaining, service, serviced, servicing, repair,
      repaired, repairing, fix, fixed, fixing, upkeep, mechanic, garage, workshop, work done,
      thing done, done to, done on, the shop, the dealer, work was done, work has been done, work on, worked on, job, part, tune up, entretien, revision`,
  },
  inspection: defineWork(
    'inspection',
    `inspection, inspected, mot, roadworthiness, roadworthy,
    technical control, technical check, technical inspection, controle technique`,
  ),
  annualService: defineWork('annual services', 'annual service, yearly service, revision annuelle'),
  gearbox: defineWork('gearbox', 'gearbox, gearbox oil, gear oil, transmission, transmission oil'),
  engineOil: definePart('engine_oil', 'oil, engine oil, motor oil, oil filter, vidange, huile'),
  filters: defineWork('filters', 'filter, filtre'),
  airFilter: definePart('air_filter', 'air filter, filtre a air', 'filters'),
  fuelFilter: definePart('fuel_filter', 'fuel filter, diesel filter', 'filters'),
  cabinFilter: definePart(
    'cabin_filter',
    'cabin filter, cabin air filter, pollen filter, filtre habitacle',
    'filters',
  ),
  sparkPlugs: definePart('spark_plugs', 'spark plug, sparkplug, plug, bougie'),
  timingBelt: definePart('timing_belt', 'timing belt, cam belt, cambelt, distribution'),
  coolant: definePart('coolant', 'coolant, antifreeze'),
  clutch: definePart('clutch', 'clutch, embrayage'),
  driveChain: definePart('drive_chain', 'chain, drive chain, chaine'),
  exhaust: definePart('exhaust', 'exhaust, muffler, silencer, echappement'),
  battery: definePart('battery', 'battery, 12v battery, 12 v battery, starter battery, batterie'),
  tractionBattery: definePart('traction_battery', 'traction battery, main battery, battery pack'),
  brakes: defineWork(
    'brakes',
    'brake, break, brake pad, pad, brake disc, disc, rotor, frein, plaquette',
  ),
  frontBrakes: definePart(
    'brake_front',
    'front brake, front pad, front disc, front brake pad, front brake disc',
    'brakes',
  ),
  rearBrakes: definePart(
    'brake_rear',
    'rear brake, back brake, rear pad, rear disc, rear brake pad, rear brake disc',
    'brakes',
  ),
  brakeFluid: definePart('brake_fluid', 'brake fluid, break fluid, liquide de frein'),
  tyres: defineWork('tyres', 'tyre, tire, pneu'),
  frontTyres: definePart('tyre_front', 'front tyre, front tire, pneu avant', 'tyres'),
  rearTyres: definePart(
    'tyre_rear',
    'rear tyre, rear tire, back tyre, back tire, pneu arriere',
    'tyres',
  ),
  suspension: definePart('suspension', 'suspension, shock absorber, shock, damper, amortisseur'),
  wipers: definePart(
    'wipers',
    'wiper, wiper blade, windscreen wiper, windshield wiper, essuie glace',
  ),
};
