// The Licence Ouverte requires the source and the date of the data; ODbL requires this wording.
export const CREDITS = {
  fuelPrices: {
    name: 'Ministère de l’Économie',
    licence: 'Licence Ouverte',
    url: 'https://www.prix-carburants.gouv.fr/',
  },
  chargePoints: {
    name: 'data.gouv.fr (IRVE)',
    licence: 'Licence Ouverte',
    url: 'https://transport.data.gouv.fr/',
  },
  openStreetMap: {
    name: '© OpenStreetMap contributors',
    licence: 'ODbL',
    url: 'https://www.openstreetmap.org/copyright',
  },
};
