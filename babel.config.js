module.exports = (api) => ({
  presets: ['babel-preset-expo'],
  // Jest runs CommonJS, where import() needs this transform. Metro handles import() itself.
  plugins: api.env('test') ? ['@babel/plugin-transform-dynamic-import'] : [],
});
