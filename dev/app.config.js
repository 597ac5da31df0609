const appConfig = require('../app.config');

// Native binaries are built from the root. This project only serves JavaScript, to them and to the preview.
module.exports = {
  name: appConfig.name,
  slug: appConfig.slug,
  scheme: appConfig.scheme,
  extra: appConfig.extra,
  platforms: [...appConfig.platforms, 'web'],
  web: { bundler: 'metro' },
};
