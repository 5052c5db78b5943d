import { NativeModules, Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { pickMedia } from '../pickMedia';

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

const PHOTO = {
  uri: 'file:///a.jpg',
  type: 'image/jpeg',
  width: 2048,
  height: 1536,
};
const PHOTOS = { source: 'library', type: 'image', limit: 2 };
const SELFIE = { source: 'frontCamera', type: 'image', limit: 1 };

const pickerAnswers = response => {
  launchCamera.mockResolvedValue(response);
  launchImageLibrary.mockResolvedValue(response);
};

beforeEach(() => {
  jest.clearAllMocks();
  Platform.OS = 'ios';
  NativeModules.CameraAccess = { request: async () => true };
  pickerAnswers({ assets: [PHOTO] });
});

test('has every photo re-encoded to at most 2,048 px', async () => {
  await pickMedia(PHOTOS);
  await pickMedia(SELFIE);

  const encoding = { maxWidth: 2048, maxHeight: 2048, quality: 0.8 };
  expect(launchImageLibrary).toHaveBeenCalledWith(
    expect.objectContaining({ ...encoding, selectionLimit: 2 }),
  );
  expect(launchCamera).toHaveBeenCalledWith(
    expect.objectContaining({ ...encoding, cameraType: 'front' }),
  );
});

test.each([
  ['ios', 'image/jpg', 'image/jpeg'],
  ['ios', 'image/png', 'image/png'],
  ['android', 'image/heic', 'image/jpeg'],
  ['android', 'image/gif', 'image/jpeg'],
])('on %s, a photo reported as %s is %s', async (os, type, mimeType) => {
  Platform.OS = os;
  pickerAnswers({ assets: [{ ...PHOTO, type }] });

  expect(await pickMedia(PHOTOS)).toEqual([
    { uri: PHOTO.uri, type: 'image', mimeType },
  ]);
});

test.each([
  ['is still full size', { width: 4032 }],
  ['could not be decoded', { width: -1, height: -1 }],
  ['is a GIF on iOS', { type: 'image/gif' }],
  ['has no file', { uri: undefined }],
])('leaves out a photo that %s', async (_, flaw) => {
  pickerAnswers({ assets: [{ ...PHOTO, ...flaw }, PHOTO] });
  expect(await pickMedia(PHOTOS)).toHaveLength(1);

  pickerAnswers({ assets: [{ ...PHOTO, ...flaw }] });
  expect(await pickMedia(PHOTOS)).toBe('unavailable');
});

test('records up to two minutes, and tells how long the video is', async () => {
  const uri = 'file:///tour.mp4';
  pickerAnswers({ assets: [{ uri, type: 'video/mp4', duration: 42 }] });

  expect(
    await pickMedia({ source: 'camera', type: 'video', limit: 1 }),
  ).toEqual([{ uri, type: 'video', mimeType: 'video/mp4', durationSec: 42 }]);
  expect(launchCamera).toHaveBeenCalledWith(
    expect.objectContaining({ mediaType: 'video', durationLimit: 120 }),
  );
});

test('a recording that the limit cut off is not too long', async () => {
  pickerAnswers({ assets: [{ uri: 'file:///tour.mp4', duration: 120.03 }] });

  expect(
    await pickMedia({ source: 'camera', type: 'video', limit: 1 }),
  ).toMatchObject([{ durationSec: 120 }]);
});

test.each([
  [{ didCancel: true }, []],
  [{ errorCode: 'permission' }, 'denied'],
  [{ errorCode: 'camera_unavailable' }, 'unavailable'],
  [{ errorCode: 'others' }, 'unavailable'],
])('takes %j as %j', async (response, result) => {
  pickerAnswers(response);

  expect(await pickMedia(SELFIE)).toEqual(result);
});

test('keeps to the limit when the chooser does not', async () => {
  pickerAnswers({ assets: [PHOTO, PHOTO, PHOTO] });

  expect(await pickMedia(PHOTOS)).toHaveLength(2);
});

test('opens nothing when there is no room left', async () => {
  expect(await pickMedia({ ...PHOTOS, limit: 0 })).toEqual([]);
  expect(launchImageLibrary).not.toHaveBeenCalled();
});

test('a refused camera on iOS stays shut, and the library still opens', async () => {
  NativeModules.CameraAccess = { request: async () => false };

  expect(await pickMedia(SELFIE)).toBe('denied');
  expect(launchCamera).not.toHaveBeenCalled();
  expect(await pickMedia(PHOTOS)).toHaveLength(1);
});

test('Android opens the camera without asking', async () => {
  Platform.OS = 'android';
  delete NativeModules.CameraAccess;

  expect(await pickMedia(SELFIE)).toHaveLength(1);
});
