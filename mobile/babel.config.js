module.exports = (api) => {
  api.cache(true);
  return {
    presets: [
      // zustand uses import.meta, which leaves the web page blank unless it is transformed.
      ['babel-preset-expo', { jsxImportSource: 'nativewind', unstable_transformImportMeta: true }],
      'nativewind/babel',
    ],
  };
};
