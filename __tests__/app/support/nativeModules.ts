// Each library's own mock where it ships one, and otherwise only its native edge.
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('@d11/react-native-fast-image', () => 'FastImage');
jest.mock('react-native-video', () => 'Video');
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Marker: 'Marker',
  PROVIDER_GOOGLE: 'google',
}));

jest.mock('@dr.pogodin/react-native-fs', () => ({ exists: async () => false }));
jest.mock('@react-native-community/geolocation', () => ({}));
jest.mock('react-native-create-thumbnail', () => ({}));
jest.mock('react-native-image-picker', () => ({}));
jest.mock('react-native-restart', () => ({}));

// Metro takes its source. In its CommonJS build, worklets capture whole modules.
jest.mock('@gorhom/bottom-sheet', () => require('@gorhom/bottom-sheet/src'));
