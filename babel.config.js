const runtime = require('@babel/runtime/package.json');

module.exports = {
  // Knowing the runtime's version, Babel imports its helpers instead of copying them.
  presets: [
    [
      'module:@react-native/babel-preset',
      { enableBabelRuntime: runtime.version },
    ],
  ],
  // The worklets plugin has to come last.
  plugins: ['react-native-worklets/plugin'],
};
