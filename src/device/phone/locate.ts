import Geolocation from '@react-native-community/geolocation';
import type { Coordinates } from '../../../domain/catalog/emirates';
import type { DeviceRefusal } from '../device';

// High accuracy means GPS alone on Android, which fails indoors and for those
// who allow only an approximate location.
const OPTIONS = {
  enableHighAccuracy: false,
  timeout: 20_000,
  maximumAge: 60_000,
};

/** The library asks for the permission itself. */
export const locate = (): Promise<Coordinates | DeviceRefusal> =>
  new Promise(resolve => {
    Geolocation.getCurrentPosition(
      ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
      ({ code, PERMISSION_DENIED }) =>
        resolve(code === PERMISSION_DENIED ? 'denied' : 'unavailable'),
      OPTIONS,
    );
  });
