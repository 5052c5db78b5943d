import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { format } from 'node:util';
import { I18nManager, View } from 'react-native';
import { NOW } from '../../../domain/__tests__/samples';
// Ahead of the app, whose Firebase it replaces.
import { server } from './server';
import { App } from '../../../App';
import { Dock } from '../../../src/components/home/Dock';
import { phoneDevice } from '../../../src/device/phone';
import { TAB_SCREENS } from '../../../src/navigation/screens';
import { forgetUser, storage } from '../../../src/services/storage/store';
import { launchStore } from '../../../src/services/storage/stores';
import { ANSWERS, DOCUMENTS } from './documents';

export { server };

const SETTINGS = {
  supportEmail: 'help@example.ae',
  linkOrigin: 'https://example.ae',
};

/** The bottom sheet causes the first by itself, and the second for want of native views. */
const NOT_OURS =
  /Dependencies should only be used on the web|scrollable node handle/;

// React records a stack for every element, which is slow at Jest's depth of 100.
Error.stackTraceLimit = 8;

let complaints;

beforeEach(async () => {
  jest.useFakeTimers({ now: NOW });
  complaints = [];
  for (const level of ['error', 'warn']) {
    jest
      .spyOn(console, level)
      .mockImplementation((...parts) => complaints.push(format(...parts)));
  }
  Object.assign(server, {
    userId: 'me',
    documents: DOCUMENTS,
    answers: ANSWERS,
    calls: [],
  });
  onlineManager.setOnline(true);
  await forgetUser('me');
  await launchStore().update(launch => ({
    ...launch,
    userId: null,
    category: 'car',
  }));
  await storage.clear();
});

afterEach(() =>
  expect(complaints.filter(text => !NOT_OURS.test(text))).toEqual([]),
);

/** Lets reads arrive, and the reads that their answers lead to. */
export const settle = async () => {
  for (let round = 0; round < 6; round++) {
    await act(() => jest.advanceTimersByTimeAsync(5));
  }
};

export const app = (device = {}) => {
  I18nManager.isRTL = device.direction === 'rtl';
  return (
    <App
      backend={{}}
      device={{ ...phoneDevice, ...device }}
      settings={SETTINGS}
    />
  );
};

/** Mounts an app, and goes straight to one of its routes. */
export const open = async (root, name = 'Tabs', params = undefined) => {
  // Drawing Home on the way would double the time of most tests.
  const home = jest.spyOn(TAB_SCREENS, 'Home').mockReturnValue(View);
  render(root);
  await act(async () => {});
  home.mockRestore();

  const stack = screen.UNSAFE_getByType(Dock).props.navigation.getParent();
  act(() => stack.reset({ routes: [{ name, params }] }));
  await settle();
};

/** Presses the frontmost thing with this text or label. */
export const press = async name => {
  const byText = screen.queryAllByText(name);
  fireEvent.press(
    (byText.length > 0 ? byText : screen.getAllByLabelText(name)).at(-1),
  );
  await settle();
};

/** A pager draws its carousel only once it has been measured. */
export const measurePagers = async () => {
  for (const pager of screen.queryAllByTestId(
    /^(gallery|viewer|vip-carousel)$/,
  )) {
    fireEvent(pager, 'layout', {
      nativeEvent: { layout: { width: 390, height: 300 } },
    });
    await settle();
  }
};

const stringsIn = (node, parent) =>
  typeof node === 'string'
    ? [{ text: node, parent }]
    : (node.children ?? []).flatMap(child => stringsIn(child, node.type));

/** Every string that is drawn, and the kind of native view that holds it. */
export const drawnStrings = () => stringsIn(screen.toJSON());
