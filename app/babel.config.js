module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // zod ships `export * as`, which the preset leaves alone.
  plugins: ['@babel/plugin-transform-export-namespace-from'],
  // Metro and Vite follow a screen's `import()` themselves, and jest does not.
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
