export const DEMO_CITIES = [
  { name: 'Lyon', postcode: '69003', lat: 45.764, lng: 4.8357 },
  { name: 'Paris', postcode: '75011', lat: 48.8566, lng: 2.3522 },
  { name: 'Marseille', postcode: '13001', lat: 43.33, lng: 5.42 },
  { name: 'Toulouse', postcode: '31000', lat: 43.6047, lng: 1.4442 },
  { name: 'Nantes', postcode: '44000', lat: 47.2184, lng: -1.5536 },
  { name: 'Lille', postcode: '59000', lat: 50.6292, lng: 3.0573 },
];

const CITY_RADIUS_DEGREES = 0.085;
const STREET_TYPES = ['rue', 'avenue', 'boulevard', 'quai', 'allée'];
const DISTRICTS = [
  'des Tilleuls',
  'de la Gare',
  'du Moulin',
  'des Érables',
  'du Parc',
  'des Tisserands',
  'de la Fontaine',
  'du Canal',
  'des Vignes',
  'du Marché',
  'des Forges',
  'de l’Horloge',
  'des Peupliers',
  'du Belvédère',
];

/** Lists `countPerCity` fictional addresses in each of `cities`, denser towards the centre. */
export function listLocations(random, cities, countPerCity) {
  return cities.flatMap((city) =>
    Array.from({ length: countPerCity }, () => {
      const radius = CITY_RADIUS_DEGREES * random.getNumber(0.08, 1) ** 0.8;
      const angle = random.getNumber(0, 2 * Math.PI);
      const district = random.pickItem(DISTRICTS);
      return {
        city,
        district,
        street: `${random.getInteger(1, 180)} ${random.pickItem(STREET_TYPES)} ${district}`,
        lat: Number((city.lat + 0.7 * radius * Math.sin(angle)).toFixed(6)),
        lng: Number((city.lng + radius * Math.cos(angle)).toFixed(6)),
      };
    }),
  );
}

export const formatAddress = ({ street, city }) => `${street}, ${city.postcode} ${city.name}`;

/** Returns a number in the range that France reserves for fiction. */
export const createPhoneNumber = (random) =>
  `04 65 71 ${random.getInteger(10, 99)} ${random.getInteger(10, 99)}`;
