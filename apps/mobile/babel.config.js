module.exports = (api) => ({
  presets: ['babel-preset-expo'],
  // Jest cannot run import(), which loads the editor and the administration.
  plugins: api.env('test') ? ['dynamic-import-node'] : [],
});
