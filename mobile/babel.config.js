module.exports = {
  presets: ['babel-preset-expo'],
  // Metro handles `import()` in the app; jest cannot.
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
