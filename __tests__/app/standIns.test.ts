import notifee, { AuthorizationStatus, EventType } from '@notifee/react-native';
import { Alert, Platform } from 'react-native';
import { documentFolderStore } from '../../dev/phone/documentFolderStore';
import { notifeeDisplay } from '../../dev/phone/notifeeDisplay';
import { testCardEntry } from '../../dev/phone/testCardEntry';

describe('the notifee display', () => {
  test.each([
    ['AUTHORIZED', true],
    ['PROVISIONAL', true],
    ['DENIED', false],
  ])('takes %s as %s', async (status, allowed) => {
    notifee.requestPermission.mockResolvedValueOnce({
      authorizationStatus: AuthorizationStatus[status],
    });
    expect(await notifeeDisplay().ask()).toBe(allowed);
  });

  test.each(['onForegroundEvent', 'onBackgroundEvent'])(
    'opens only the alert that was pressed, %s',
    async listen => {
      const display = notifeeDisplay();
      const opened = [];
      for (const id of ['offer', 'message']) {
        await display.show(id, {
          title: id,
          body: '',
          onOpen: () => opened.push(id),
        });
      }

      const [onEvent] = notifee[listen].mock.lastCall;
      await onEvent({
        type: EventType.DISMISSED,
        detail: { notification: { id: 'message' } },
      });
      await onEvent({
        type: EventType.PRESS,
        detail: { notification: { id: 'offer' } },
      });
      expect(opened).toEqual(['offer']);
    },
  );

  test.each([
    ['ios', '<b>'],
    ['android', '&#60;b&#62;'],
  ])('shows markup as text on %s', async (system, body) => {
    jest.replaceProperty(Platform, 'OS', system);
    await notifeeDisplay().show('id', { title: 'New message', body: '<b>' });

    expect(notifee.displayNotification.mock.lastCall).toMatchObject([{ body }]);
  });
});

describe('the document folder store', () => {
  const folder = new Set();
  const stored = id => ({ id, url: `https://media.invalid/${id}` });
  const shared = {
    upload: jest.fn(async ({ id }) => stored(id)),
    retry: async id => stored(id),
    remove: jest.fn(),
  };
  const store = documentFolderStore(shared, {
    keep: async id => folder.add(id),
    locate: async id => (folder.has(id) ? `file:///${id}` : null),
    discard: async id => folder.delete(id),
  });
  const ON_PHONE = { id: 'photo', url: expect.stringMatching(/^file:/) };

  afterEach(() => folder.clear());

  test('answers with a file URL, and removes both copies', async () => {
    expect(await store.upload({ id: 'photo' })).toEqual(ON_PHONE);

    await store.remove('photo');
    expect(folder.size).toBe(0);
    expect(shared.remove).toHaveBeenCalledWith('photo');
  });

  test('retries a failed upload', async () => {
    shared.upload.mockRejectedValueOnce(new Error('No network'));

    await expect(store.upload({ id: 'photo' })).rejects.toThrow('No network');
    expect(await store.retry('photo')).toEqual(ON_PHONE);
  });

  test('keeps no copy of an ID image', async () => {
    await store.upload({ id: 'selfie', confidential: true });
    expect(folder.size).toBe(0);
  });
});

test.each([
  [['Succeeds'], 'succeed'],
  [['Cancel'], null],
  [['Fails…', 'Is declined'], 'decline'],
  [['Fails…', 'Charges, and loses the reply'], 'lose-reply'],
])('the test card turns %j into the token %s', async (presses, token) => {
  const left = [...presses];
  jest.spyOn(Alert, 'alert').mockImplementation((_title, _body, buttons) => {
    const wanted = left.shift();
    // Android shows no more than three.
    buttons
      .slice(0, 3)
      .find(({ text }) => text === wanted)
      .onPress();
  });

  expect(await testCardEntry.collect(30_000)).toBe(token);
});
