let mockPhone;

// Both platforms work the direction out this way, once, at launch.
jest.mock('react-native', () => ({
  I18nManager: {
    isRTL:
      mockPhone.forced || (mockPhone.allowed && mockPhone.language === 'ar'),
    allowRTL: allowed => Object.assign(mockPhone, { allowed }),
    forceRTL: forced => Object.assign(mockPhone, { forced }),
  },
}));
jest.mock('react-native-restart', () => ({
  restart: reason => mockPhone.restarts.push(reason),
  getReason: async () => mockPhone.restarts.at(-1) ?? null,
}));
jest.useFakeTimers();

const installOn = language => {
  mockPhone = { language, allowed: true, forced: false, restarts: [] };
};

const launch = () => {
  jest.resetModules();
  return require('../direction');
};

const choose = async direction => {
  launch().restartIn(direction);
  await jest.runAllTimersAsync();
};

test.each([
  ['ar', 'rtl', 'ltr'],
  ['en', 'ltr', 'rtl'],
])(
  'a phone in %s turns from %s to %s and back, one restart each',
  async (language, own, other) => {
    installOn(language);
    expect(launch().direction).toBe(own);

    await choose(other);
    expect(launch().direction).toBe(other);

    await choose(own);
    expect(launch().direction).toBe(own);
    expect(mockPhone.restarts).toHaveLength(2);
  },
);

test('the current direction is pinned without a restart', async () => {
  installOn('en');
  await choose('ltr');
  mockPhone.language = 'ar';

  expect(launch().direction).toBe('ltr');
  expect(mockPhone.restarts).toHaveLength(0);
});

test('does not loop on a phone that forgets the direction', async () => {
  installOn('en');
  await choose('rtl');
  mockPhone.forced = false;
  await choose('rtl');

  expect(mockPhone.restarts).toHaveLength(1);
});
