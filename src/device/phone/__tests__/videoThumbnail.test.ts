import { Platform } from 'react-native';
import { createThumbnail } from 'react-native-create-thumbnail';
import { videoThumbnail } from '../videoThumbnail';

jest.mock('react-native-create-thumbnail', () => ({
  createThumbnail: jest.fn(),
}));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  exists: async path => path === '/my tour.mp4',
}));

const TOUR = 'file:///my%20tour.mp4';

beforeEach(() => createThumbnail.mockReset());

test.each([
  ['ios', '/my tour.mp4', '/cache/still.jpeg'],
  ['android', TOUR, 'file:///cache/still.jpeg'],
])('gives a file address on %s', async (os, url, path) => {
  Platform.OS = os;
  createThumbnail.mockResolvedValue({ path });

  expect(await videoThumbnail(TOUR)).toBe('file:///cache/still.jpeg');
  expect(createThumbnail).toHaveBeenCalledWith({ url });
});

test('gives null when no frame can be read', async () => {
  createThumbnail.mockRejectedValue(new Error('Not supported'));

  expect(await videoThumbnail(TOUR)).toBeNull();
});

test.each(['file:///gone.mp4', 'https://media.invalid/tour.mp4'])(
  'does not let Android try %s',
  async uri => {
    Platform.OS = 'android';

    expect(await videoThumbnail(uri)).toBeNull();
    expect(createThumbnail).not.toHaveBeenCalled();
  },
);
