import { fileShelf } from '../fileShelf';

const mockDisk = new Map();

// Rejects where the library does: on a missing file or folder, and on copying over a file.
jest.mock('@dr.pogodin/react-native-fs', () => {
  const mustExist = (path, expected = true) => {
    if (mockDisk.has(path) !== expected) {
      throw new Error(`${expected ? 'ENOENT' : 'EEXIST'}: ${path}`);
    }
  };
  return {
    DocumentDirectoryPath: '/My Documents',
    exists: async path => mockDisk.has(path),
    mkdir: async path => mockDisk.set(path, 'folder'),
    readdir: async folder => {
      mustExist(folder);
      return [...mockDisk.keys()]
        .filter(path => path.startsWith(`${folder}/`))
        .map(path => path.slice(folder.length + 1));
    },
    copyFile: async (from, to) => {
      mustExist(from);
      mustExist(to, false);
      mockDisk.set(to, mockDisk.get(from));
    },
    unlink: async path => {
      mustExist(path);
      mockDisk.delete(path);
    },
  };
});

const TOUR = { uri: 'file:///tmp/my%20tour.mp4' };
const COPY = '/My Documents/shelf/a.mp4';

beforeEach(() => {
  mockDisk.clear();
  mockDisk.set('/tmp/my tour.mp4', 'first');
});

test('keeps a copy under its id, with its extension', async () => {
  await fileShelf.keep('a', TOUR);

  expect(await fileShelf.locate('a')).toBe(
    'file:///My%20Documents/shelf/a.mp4',
  );
  expect(mockDisk.get(COPY)).toBe('first');
});

test('keeping an id again replaces its copy', async () => {
  await fileShelf.keep('a', TOUR);
  mockDisk.set('/tmp/my tour.mp4', 'second');
  await fileShelf.keep('a', TOUR);

  expect(mockDisk.get(COPY)).toBe('second');
});

test('keeping the copy itself does not lose it', async () => {
  await fileShelf.keep('a', TOUR);
  await fileShelf.keep('a', { uri: await fileShelf.locate('a') });

  expect(mockDisk.get(COPY)).toBe('first');
});

test('discards one id and not another that starts alike', async () => {
  await fileShelf.keep('ab', TOUR);
  await fileShelf.keep('a', TOUR);
  await fileShelf.discard('a');

  expect(await fileShelf.locate('a')).toBeNull();
  expect(await fileShelf.locate('ab')).toContain('ab.mp4');
});

test('a new install has nothing to find or discard', async () => {
  expect(await fileShelf.locate('a')).toBeNull();
  await expect(fileShelf.discard('a')).resolves.toBeUndefined();
});

test('rejects when the picked file is gone', async () => {
  mockDisk.clear();

  await expect(fileShelf.keep('a', TOUR)).rejects.toThrow('ENOENT');
});
