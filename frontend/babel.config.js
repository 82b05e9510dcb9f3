module.exports = (api) => {
  // The web has a JSX runtime of its own: see metro.config.js.
  const web = api.caller((caller) => caller?.platform === 'web');
  return {
    presets: [['babel-preset-expo', { jsxImportSource: 'nativewind' }], ...(web ? [] : ['nativewind/babel'])],
  };
};
