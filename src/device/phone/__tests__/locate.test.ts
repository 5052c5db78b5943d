import Geolocation from '@react-native-community/geolocation';
import { locate } from '../locate';

jest.mock('@react-native-community/geolocation', () => ({
  getCurrentPosition: jest.fn(),
}));

const CODES = { PERMISSION_DENIED: 1, POSITION_UNAVAILABLE: 2, TIMEOUT: 3 };

test('gives the position', async () => {
  Geolocation.getCurrentPosition.mockImplementation(succeed =>
    succeed({ coords: { latitude: 25.2, longitude: 55.27, accuracy: 30 } }),
  );

  expect(await locate()).toEqual({ lat: 25.2, lng: 55.27 });
});

test.each([
  ['PERMISSION_DENIED', 'denied'],
  ['POSITION_UNAVAILABLE', 'unavailable'],
  ['TIMEOUT', 'unavailable'],
])('takes %s as %s', async (name, refusal) => {
  Geolocation.getCurrentPosition.mockImplementation((_, fail) =>
    fail({ code: CODES[name], ...CODES }),
  );

  expect(await locate()).toBe(refusal);
});
