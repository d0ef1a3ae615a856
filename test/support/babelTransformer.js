const { createTransformer } = require('babel-jest');

// A module loads on its first use, so a test file pays only for the code that it runs.
module.exports = createTransformer({
  presets: [['babel-preset-expo', { jsxImportSource: 'nativewind', lazyImports: () => true }]],
});
