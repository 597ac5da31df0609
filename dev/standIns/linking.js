/** Records the links that the app opens. `installedSchemes` are the apps that it finds. */
export function createLinkingStandIn() {
  const linking = {
    installedSchemes: [
      'https',
      'tel',
      'mailto',
      'geo',
      'comgooglemaps',
      'google.navigation',
      'maps',
      'waze',
    ],
    openedUrls: [],
    canOpenUrl: async (url) => linking.installedSchemes.includes(url.split(':')[0]),
    async openUrl(url) {
      linking.openedUrls.push(url);
    },
    openSettings: () => linking.openUrl('app-settings:'),
  };
  return linking;
}
