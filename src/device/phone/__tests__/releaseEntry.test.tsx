/**
 * Without "node", so that Firebase loads its React Native build.
 * @jest-environment-options {"customExportConditions": ["require", "react-native"]}
 */
import { init } from '@sentry/react-native';
import { render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';
import { phoneDevice } from '..';

const mockStorage = {
  getItem: jest.fn(async () => null),
  setItem: async () => {},
  removeItem: async () => {},
};

jest.mock('../../../../App', () => ({ App: 'App' }));
jest.mock('..', () => ({ phoneDevice: { direction: 'ltr' } }));
jest.mock('@sentry/react-native', () => ({ init: jest.fn() }));
jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: () => mockStorage,
}));

const SETTINGS = {
  firebase: { apiKey: 'key', projectId: 'demo-entry', appId: 'app' },
  region: 'me-central1',
  supportEmail: 'help@example.ae',
  sentryDsn: 'https://key@sentry.invalid/1',
  linkDomain: 'example.ae',
};

const register = jest.spyOn(AppRegistry, 'registerComponent');
require('../../../../index');
const [[name, getRoot]] = register.mock.calls;

const mount = () => {
  const Root = getRoot();
  render(<Root settingsJson={JSON.stringify(SETTINGS)} />);
  return screen.UNSAFE_getByType('App').props;
};

test('starts the app with the settings that the native build hands in', () => {
  const { backend, device, settings } = mount();

  expect(name).toBe('Baraha');
  expect(backend.db.app.options).toEqual(SETTINGS.firebase);
  expect(backend.functions.region).toBe('me-central1');
  expect(device).toMatchObject(phoneDevice);
  expect(settings).toEqual({
    supportEmail: 'help@example.ae',
    linkOrigin: 'https://example.ae',
  });
});

test('looks for the signed-in user on the phone', async () => {
  await mount().backend.auth.authStateReady();

  expect(mockStorage.getItem).toHaveBeenCalledWith(
    expect.stringContaining('authUser'),
  );
});

test('starts once, however often the root is mounted', () => {
  expect(mount().backend).toBe(mount().backend);
  expect(init).toHaveBeenCalledTimes(1);
});
