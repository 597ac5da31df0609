module.exports = {
  dialect: 'sqlite',
  driver: 'expo',
  casing: 'snake_case',
  schema: './src/db/schema/*.js',
  out: './src/db/migrations',
};
