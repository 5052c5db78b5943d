const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { withSentryConfig } = require('@sentry/react-native/metro');

const defaults = getDefaultConfig(__dirname);
const { minifierConfig } = defaults.transformer;

const config = mergeConfig(defaults, {
  transformer: {
    minifierConfig: {
      ...minifierConfig,
      // An escaped Arabic letter takes six bytes instead of two.
      output: { ...minifierConfig.output, ascii_only: false },
    },
  },
});

module.exports = withSentryConfig(config, {
  includeWebReplay: false,
  includeWebFeedback: false,
});
