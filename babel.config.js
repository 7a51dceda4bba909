const IN_TESTS = [
  // Metro adds the compiler by the app's config. With it here, tests run what ships.
  'babel-plugin-react-compiler',
  // Jest runs CommonJS, where a lazy import() has to become a require.
  '@babel/plugin-transform-dynamic-import',
];

module.exports = (api) => ({
  presets: ['babel-preset-expo'],
  plugins: api.env('test') ? IN_TESTS : [],
});
