import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import example from '../../../settings.example.json';
import { settingsProblems } from '../settings';

const folder = mkdtempSync(join(tmpdir(), 'baraha-settings-'));
afterAll(() => rmSync(folder, { recursive: true }));

const problemsOf = (settings, platform = 'ios') => {
  const file = join(folder, 'settings.json');
  writeFileSync(
    file,
    typeof settings === 'string' ? settings : JSON.stringify(settings),
  );
  return settingsProblems(file, platform);
};

const app = {
  ...example.app,
  firebase: { apiKey: 'key', projectId: 'project', appId: 'app' },
  region: 'me-central1',
  supportEmail: 'help@example.ae',
};
const ios = { mapsKey: 'key', teamId: 'team' };

const signedWith = storeFile => ({
  app,
  android: {
    mapsKey: 'key',
    signing: { storeFile, storePassword: 'a', keyAlias: 'b', keyPassword: 'c' },
  },
});

test('a platform needs only its own part, and no DSN or domain', () => {
  expect(problemsOf({ app, ios })).toEqual([]);
  expect(
    problemsOf(signedWith('android/app/debug.keystore'), 'android'),
  ).toEqual([]);
  expect(problemsOf({ app, ios }, 'android')).toEqual(['android is missing']);
});

test('names each blank of the example once', () => {
  expect(problemsOf(example)).toEqual([
    'app.firebase.apiKey is missing',
    'app.firebase.projectId is missing',
    'app.firebase.appId is missing',
    'app.region is missing',
    'app.supportEmail is missing',
    'ios.mapsKey is missing',
    'ios.teamId is missing',
  ]);
});

test.each([
  ['supportEmail', 'help@example.ae', 'help'],
  ['sentryDsn', 'https://key@sentry.invalid/1', 'key'],
  ['linkDomain', 'www.example.ae', 'https://example.ae'],
])('takes %s as %s but not as %s', (name, good, bad) => {
  expect(problemsOf({ app: { ...app, [name]: good }, ios })).toEqual([]);
  expect(problemsOf({ app: { ...app, [name]: bad }, ios })).toEqual([
    expect.stringContaining(`app.${name} is not`),
  ]);
});

test('refuses a secret in the part that ships, without printing it', () => {
  const [problem] = problemsOf({ app: { ...app, keyPassword: 'sesame' }, ios });

  expect(problem).toContain('keyPassword');
  expect(problem).not.toContain('sesame');
});

test('says when the keystore or the file itself is missing or broken', () => {
  expect(problemsOf(signedWith('gone.jks'), 'android')).toEqual([
    'android.signing.storeFile names a file that does not exist',
  ]);
  expect(problemsOf('{ "keyPassword": sesame }')).toEqual([
    'the file is not valid JSON',
  ]);
  expect(settingsProblems(join(folder, 'gone.json'), 'ios')).toEqual([
    expect.stringContaining('Copy settings.example.json'),
  ]);
});
