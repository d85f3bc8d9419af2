module.exports = (api) => {
  api.cache(true);
  return {
    presets: ['babel-preset-expo'],
    // drizzle's Expo migrator imports each migration as a string.
    plugins: [['inline-import', { extensions: ['.sql'] }]],
  };
};
