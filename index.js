import { AppRegistry } from 'react-native';
import { App } from './App';
import { name } from './app.json';
import { phoneDevice } from './src/device/phone';
import { startCrashReports } from './src/device/phone/crashReports';
import { connect } from './src/services/connect';

const start = ({ firebase, region, sentryDsn, supportEmail, linkDomain }) => {
  startCrashReports(sentryDsn);
  const backend = connect(firebase, region);
  // Add your mediaStore, pushGateway and cardEntry here: see src/device/providers.ts.
  const device = { ...phoneDevice };
  const linkOrigin = linkDomain ? `https://${linkDomain}` : 'baraha:/';
  return { backend, device, settings: { supportEmail, linkOrigin } };
};

// Android mounts the root again whenever it recreates the activity.
let appProps;

/** Gradle and Xcode hand in the `app` part of settings.json. */
const Root = ({ settingsJson }) => {
  appProps ??= start(JSON.parse(settingsJson));
  return <App {...appProps} />;
};

AppRegistry.registerComponent(name, () => Root);
