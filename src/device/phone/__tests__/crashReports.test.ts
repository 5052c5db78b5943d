import { NativeModules } from 'react-native';

const DSN = 'https://key@sentry.invalid/1';

/** Each planted value, and a part of it that would give it away. */
const SECRETS = [
  ['+971501234567', '501234567'],
  ['050 765 4321', '765 4321'],
  ['(055) 111-22-33', '111-22'],
  ['٠٥٢ ٩٨٧ ٦٥٤٣', /٩٨٧|987 6543/],
  ['maryam@example.ae', 'maryam'],
  ['khalid%40example.ae', 'khalid'],
  ['مريم@مثال.امارات', 'مريم'],
  ['code 482913', /\b482913\b/],
  ['https://media.invalid/ids/id-front.jpg?token=abc', 'id-front'],
  ['file:///data/shelf/id-back.jpg', 'id-back'],
  ['/var/mobile/tmp/my-selfie.jpg', 'my-selfie'],
];

// The real SDK runs; its native half, which would do the sending, only records.
const native = {
  initNativeSdk: jest.fn(async () => true),
  captureEnvelope: jest.fn(async () => true),
  fetchNativeDeviceContexts: jest.fn(async () => ({})),
  fetchNativeRelease: async () => ({
    id: 'ae.baraha.app',
    version: '1.0',
    build: '1',
  }),
  fetchNativeSdkInfo: async () => null,
  fetchModules: async () => null,
  disableNativeFramesTracking: jest.fn(),
  addBreadcrumb: jest.fn(),
  setContext: jest.fn(),
  setTag: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  closeNativeSdk: jest.fn(async () => {}),
};

class UnsentRequest extends EventTarget {
  open() {}
  setRequestHeader() {}
  send() {
    Object.assign(this, { readyState: 4, status: 403 });
    this.dispatchEvent(new Event('readystatechange'));
  }
}

// In development the SDK would ask Metro to symbolicate each stack.
Object.assign(globalThis, { __DEV__: false, XMLHttpRequest: UnsentRequest });
NativeModules.RNSentry = native;
jest.spyOn(console, 'info').mockImplementation(() => {});

const Sentry = require('@sentry/react-native');
const { reportCrash, startCrashReports } = require('../crashReports');

const sentEnvelopes = async () => {
  await Sentry.flush();
  return native.captureEnvelope.mock.calls.map(([base64]) =>
    Buffer.from(base64, 'base64').toString(),
  );
};

const sentEvent = async () => {
  const [envelope] = await sentEnvelopes();
  return JSON.parse(envelope.split('\n')[2]);
};

test.each([undefined, ''])('stays off when the DSN is %p', async dsn => {
  startCrashReports(dsn);
  reportCrash(new Error('Unheard'), 'other');

  expect(await sentEnvelopes()).toEqual([]);
  expect(native.initNativeSdk).not.toHaveBeenCalled();
});

describe('with a DSN', () => {
  beforeAll(() => startCrashReports(DSN));
  beforeEach(() => native.captureEnvelope.mockClear());
  afterAll(() => Sentry.close());

  test.each(['sign-in', 'payment'])(
    'tags a %s error and keeps what explains it',
    async area => {
      const value = `${area} got 503: Error (auth/network-request-failed).`;
      reportCrash(new TypeError(value), area);

      const { tags, exception } = await sentEvent();
      expect(tags.area).toBe(area);
      expect(exception.values).toMatchObject([{ type: 'TypeError', value }]);
      expect(exception.values[0].stacktrace.frames).not.toHaveLength(0);
    },
  );

  test('has the native SDK collect nothing that it would send unscrubbed', () => {
    expect(native.initNativeSdk).toHaveBeenCalledWith(
      expect.objectContaining({
        maxBreadcrumbs: 0,
        enableNativeCrashHandling: false,
        sendDefaultPii: false,
      }),
    );
  });

  test.each(SECRETS)('sends no trace of %s', async (secret, trace) => {
    console.info('Signing in', secret);
    const request = new XMLHttpRequest();
    request.open('GET', `https://api.invalid/?target=${secret}`);
    request.send(secret);
    Sentry.addBreadcrumb({ message: secret, data: { secret } });
    native.fetchNativeDeviceContexts.mockResolvedValue({
      user: { username: secret },
      breadcrumbs: [{ type: 'http', data: { url: secret } }],
    });

    const errors = [
      new Error(`Refused "${secret}".`),
      new Error(`Refused:\n${secret}`),
      new Error('Wrapped', { cause: new Error(secret) }),
      { target: secret },
      { message: secret },
      `Thrown text ${secret}`,
    ];
    errors.forEach(error => reportCrash(error, 'sign-in'));
    Sentry.captureMessage(secret);

    const envelopes = await sentEnvelopes();
    expect(envelopes).toHaveLength(errors.length + 1);
    expect(envelopes.join()).not.toMatch(trace);
    expect(native.addBreadcrumb).not.toHaveBeenCalled();
  });
});
