// `schemes` gives, for each platform that has the app, the URL scheme that detects it.
export const NAVIGATION_APPS = [
  {
    id: 'apple',
    name: 'Apple Maps',
    schemes: { ios: 'maps' },
    createUrl: (destination) => `maps://?daddr=${destination}&dirflg=d`,
  },
  {
    id: 'google',
    name: 'Google Maps',
    schemes: { ios: 'comgooglemaps', android: 'google.navigation' },
    createUrl: (destination) =>
      `https://www.google.com/maps/dir/?api=1&destination=${destination}&travelmode=driving`,
  },
  {
    id: 'waze',
    name: 'Waze',
    schemes: { ios: 'waze', android: 'waze' },
    createUrl: (destination) => `waze://?ll=${destination}&navigate=yes`,
  },
  {
    id: 'system',
    name: 'Another map app',
    schemes: { android: 'geo' },
    createUrl: (destination) => `geo:${destination}?q=${destination}`,
  },
];

export function listNavigationSchemes(platform) {
  return NAVIGATION_APPS.map(({ schemes }) => schemes[platform]).filter(Boolean);
}

export function getNavigationUrl(app, { lat, lng }) {
  return app.createUrl(`${lat.toFixed(6)},${lng.toFixed(6)}`);
}
