module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // The worklets plugin has to come last.
  plugins: ['react-native-worklets/plugin'],
};
