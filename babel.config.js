module.exports = function configureBabel(api) {
  api.cache(true);
  return {
    presets: ['babel-preset-expo'],
    // The migrations that drizzle-kit generates import their .sql files as strings.
    plugins: [['inline-import', { extensions: ['.sql'] }]],
  };
};
