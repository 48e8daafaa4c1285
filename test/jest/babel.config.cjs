// Babel takes much of a run with an empty cache, so each plugin is limited to
// the files that need it.
function getPresets({ hasLazyImports }) {
  const options = {
    disableStaticViewConfigsCodegen: true,
    enableBabelRuntime: false,
    lazyImportExportTransform: hasLazyImports,
    unstable_transformProfile: 'hermes-stable',
  };
  return [['module:@react-native/babel-preset', options]];
}

module.exports = {
  // A module loads on first use, as it does with Metro's inline requires.
  presets: getPresets({ hasLazyImports: true }),
  plugins: ['@babel/plugin-transform-export-namespace-from'],
  overrides: [
    {
      // Their imports register Jest hooks, which must precede the first test.
      test: [/\.test\.jsx?$/, __dirname],
      presets: getPresets({ hasLazyImports: false }),
    },
    {
      exclude: /node_modules/,
      plugins: [['module-resolver', { alias: { '@': './src' } }]],
    },
    {
      exclude: /node_modules\/(?!react-native-(sortables|zoom-toolkit)\/)/,
      plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
    },
  ],
};
