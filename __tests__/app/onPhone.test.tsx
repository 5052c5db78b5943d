import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { AppRegistry, BackHandler, Linking, Platform } from 'react-native';
import { bodyFrom, car } from '../../domain/__tests__/samples';
import { draftToEdit } from '../../domain/listing/draft';
import { draftsStore, outboxStore } from '../../src/services/storage/stores';
import { app, open, press, server, settle } from './support/phone';

const rootOf = loadEntry => {
  const register = jest.spyOn(AppRegistry, 'registerComponent');
  loadEntry();
  const Root = register.mock.lastCall[1]();
  return <Root settingsJson='{"supportEmail":"help@example.ae"}' />;
};

const openMediaStep = async root => {
  await draftsStore('me').update(() => [
    { ...draftToEdit('mine', bodyFrom(car())), step: 'media' },
  ]);
  await open(root, 'Post', { draftId: 'mine' });
};

describe('the release entry, which has no providers,', () => {
  const root = rootOf(() => require('../../index'));
  const UNAVAILABLE = 'This feature isn’t available yet.';

  test('opens Home for a guest', async () => {
    server.userId = null;
    await open(root);
    expect(screen.getByText('Newest listings')).toBeVisible();
  });

  test('says that photos cannot be posted', async () => {
    await openMediaStep(root);
    expect(screen.getByText(UNAVAILABLE)).toBeVisible();
    expect(screen.queryByText('Add photos')).toBeNull();
  });

  test('says that cards cannot pay, and asks the server nothing', async () => {
    await open(root, 'TopUp', { amountAED: 300 });
    await press('Pay by card');
    expect(screen.getByText(UNAVAILABLE)).toBeVisible();
    expect(server.calls).toEqual([]);
  });

  test('says that there are no alerts', async () => {
    await open(root, 'Settings');
    expect(screen.getByText(/^Alerts aren’t available/)).toBeVisible();
  });
});

describe('the dev entry', () => {
  const root = rootOf(() => require('../../dev/index'));

  test('offers to add photos', async () => {
    await openMediaStep(root);
    expect(screen.getByText('Add photos')).toBeVisible();
  });

  test('turns alerts on through notifee', async () => {
    await open(root, 'Settings');
    await press('Enable');
    expect(screen.queryByText(/^Alerts are/)).toBeNull();
  });
});

describe('on Android', () => {
  let system;
  beforeEach(() => {
    system = jest.replaceProperty(Platform, 'OS', 'android');
  });
  afterEach(() => system.restore());

  test('the back button goes back one step of the wizard', async () => {
    const listen = jest.spyOn(BackHandler, 'addEventListener');
    await openMediaStep(app());
    await act(async () => listen.mock.lastCall[1]());
    expect(screen.getByText('Step 2 of 5')).toBeVisible();
  });

  test('a link opens its listing when the activity is created again', async () => {
    await open(app(), 'Settings');
    screen.unmount();

    Linking.getInitialURL.mockResolvedValueOnce('baraha://listing/plate');
    render(app());
    await settle();
    expect(screen.queryByText('Specifications')).not.toBeNull();
  });
});

test.each([
  ['Call', 'tel:+971507654321'],
  ['WhatsApp', 'https://wa.me/971507654321'],
])('%s hands the phone a plain link', async (method, link) => {
  await open(app(), 'Listing', { id: 'plate' });
  await press(method);
  expect(Linking.openURL.mock.lastCall[0].split('?')[0]).toBe(link);
});

// TextInput writes an old value back to the native field, which moves the caret.
test('a field in a sheet is never drawn with the text from before a keystroke', async () => {
  const onRender = jest.fn();
  await open(
    <Profiler id="app" onRender={onRender}>
      {app()}
    </Profiler>,
    'Chat',
    { id: 'car_me' },
  );
  await press('Counter');
  const field = () => screen.getByLabelText('Your offer (AED)');
  const drawn = new Set();

  onRender.mockImplementation(() => drawn.add(field().props.value));
  fireEvent.changeText(field(), '5');
  onRender.mockReset();
  await settle();
  expect([...drawn]).toEqual(['5']);
});

test('a screen reader can reach the verified badge', async () => {
  await open(app(), 'WriteReview', { id: 'seller' });
  expect(screen.queryByRole('img', { name: 'Verified' })).not.toBeNull();
});

describe('ID images stay out of the picture cache', () => {
  const cached = () =>
    screen
      .UNSAFE_queryAllByType('FastImage')
      .map(({ props }) => props.source.uri);

  test('for the moderator', async () => {
    await open(app(), 'Moderation');
    await press('Identity (1)');
    expect(screen.getByLabelText('Selfie')).toBeVisible();
    expect(cached()).toEqual([]);
  });

  test('for their owner', async () => {
    await open(
      app({ pickMedia: async () => [{ uri: 'file:///selfie.jpg' }] }),
      'VerifyIdentity',
    );
    await press('Selfie');
    expect(screen.getByText('Added. Tap to retake')).toBeVisible();
    expect(cached()).toEqual([]);
  });
});

test('the same words queued in two chats are two rows', async () => {
  await open(app(), 'Tabs', { screen: 'Chats' });
  await act(async () => {
    onlineManager.setOnline(false);
    await outboxStore('me').update(() =>
      ['flat_me', 'plate_me'].map(id => ({
        id,
        conversationId: id,
        text: 'Hello',
      })),
    );
  });
  expect(screen.getAllByText(/Hello/)).toHaveLength(2);
});
