import { once as emitted } from 'node:events';
import { SMTPServer } from 'smtp-server';
import { HOST } from '../../dev/addresses';
import { actor } from '../../dev/demo/actors';
import { unique } from '../../domain/collections';
import { MINUTE, SECOND } from '../../domain/time';
import { digest } from '../../functions/src/core/digest';
import { dispatch } from '../../functions/src/core/dispatch';
import { QUOTAS } from '../../functions/src/core/quota';
import { releaseProviders } from '../../functions/src/providers/release';
import { senderContract } from '../support/contracts';
import { newPhone } from '../support/market';
import { newWorld, outcome, race } from '../support/world';

const world = newWorld();
const { asGuest, pass, lastCode } = world;
let target;

const request = (to = target, address?) =>
  outcome(asGuest('requestCode', { target: to, locale: 'en' }, address));
const verify = (code, to = target) =>
  asGuest('verifyCode', { target: to, code });
const wrongCode = () => (lastCode(target) === '000000' ? '111111' : '000000');
const userOf = ({ token }) => JSON.parse(atob(token.split('.')[1])).uid;

beforeEach(() => {
  target = newPhone();
});

test('every spelling of a phone, and of a code, reaches one account', async () => {
  const users = [];
  for (const spelling of ['٠٥٨١٢٣٤٥٦٧', '058 123 4567', '00971581234567']) {
    pass(MINUTE);
    await request(spelling);
    const arabicCode = lastCode('+971581234567').replace(
      /\d/g,
      digit => '٠١٢٣٤٥٦٧٨٩'[digit],
    );
    users.push(userOf(await verify(arabicCode, spelling)));
  }
  expect(unique(users)).toHaveLength(1);
  expect(await world.read('users', users[0])).toMatchObject({
    phone: '+971581234567',
    role: 'user',
    walletBalanceFils: 0,
  });
});

test('ten simultaneous wrong codes use up five guesses', async () => {
  await request();
  expect(await race(10, () => verify(wrongCode()))).toEqual({
    'wrong-code': 5,
    'too-many-guesses': 5,
  });
  expect(await outcome(verify(lastCode(target)))).toBe('too-many-guesses');
});

test('ten simultaneous right codes give one token', async () => {
  await request();
  expect(await race(10, () => verify(lastCode(target)))).toEqual({
    ok: 1,
    'code-expired': 9,
  });
});

test('a code is stored hashed, and lasts ten minutes', async () => {
  await request();
  expect(
    Object.values(await world.read('codes', digest(target))),
  ).not.toContain(lastCode(target));
  pass(10 * MINUTE);
  expect(await outcome(verify(lastCode(target)))).toBe('code-expired');
});

test('sends are thirty seconds apart, and five an hour', async () => {
  const results = [await request(), await request()];
  for (let send = 0; send < 5; send++) {
    pass(30 * SECOND);
    results.push(await request());
  }
  expect(results).toEqual([
    'ok',
    'resend-too-soon',
    'ok',
    'ok',
    'ok',
    'ok',
    'too-many-codes',
  ]);
});

test('one address can ask for only so many codes', async () => {
  for (let send = 0; send < QUOTAS.codesFromAddress.max; send++) {
    await request(newPhone(), 'one address');
  }
  expect([
    await request(target, 'one address'),
    await request(target, 'another'),
  ]).toEqual(['too-many-codes', 'ok']);
});

test.each([
  ['+447911123456', 'uae-mobile-only'],
  ['04 223 4567', 'uae-mobile-only'],
  ['not a number', 'invalid-target'],
  ['a@example.com\nBcc: b@example.com', 'invalid-target'],
])('%j is refused as %s', async (text, code) => {
  expect(await request(text)).toBe(code);
});

test('an account can do nothing until it has accepted the terms', async () => {
  await request();
  const user = actor(world.server, userOf(await verify(lastCode(target))));
  expect(await outcome(world.submit(user))).toBe('sign-in-required');
  expect(
    await outcome(
      user.call('register', {
        displayName: 'Salem',
        locale: 'ar',
        acceptsTerms: false,
      }),
    ),
  ).toBe('invalid-input');
  await user.call('register', {
    displayName: '  Salem ',
    locale: 'ar',
    acceptsTerms: true,
  });
  expect(await world.read('profiles', user.id)).toMatchObject({
    displayName: 'Salem',
    verified: false,
  });
  expect(await outcome(world.submit(user))).toBe('ok');
});

describe('with the release providers', () => {
  const mails = [];
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: ({ address }, _, done) =>
      done(address.startsWith('nobody') ? new Error('No such user') : null),
    onData: async (stream, { envelope }, done) => {
      mails.push({
        to: envelope.rcptTo[0].address,
        text: (await stream.toArray()).join('').split('\r\n\r\n')[1],
      });
      done();
    },
  });
  let release;
  const call = (name, input) =>
    dispatch(release, name, { address: 'here' }, { locale: 'en', ...input });

  beforeAll(async () => {
    await emitted(smtp.listen(0, HOST), 'listening');
    release = {
      ...world.server,
      providers: releaseProviders({
        smtpUrl: `smtp://${HOST}:${smtp.server.address().port}`,
        mailFrom: 'codes@baraha.example',
      }),
    };
  });
  afterAll(() => new Promise(resolve => smtp.close(resolve)));

  senderContract(() => ({
    sender: release.providers.mail,
    to: 'contract@example.com',
    received: async () => mails,
  }));

  test('e-mail sign-in works over SMTP', async () => {
    await call('requestCode', { target: ' Name@Example.com' });
    const { to, text } = mails.at(-1);
    const userId = userOf(
      await call('verifyCode', { target: to, code: /\d{6}/.exec(text)[0] }),
    );
    expect(await world.read('users', userId)).toMatchObject({
      email: 'name@example.com',
    });
  });

  test('a mail that the server refuses is reported as not sent', async () => {
    expect(
      await outcome(call('requestCode', { target: 'nobody@example.com' })),
    ).toBe('send-failed');
  });

  test('what has no provider says so', async () => {
    const user = actor(release, (await world.moderator()).id);
    expect(await outcome(call('requestCode', { target }))).toBe('no-provider');
    expect(
      await outcome(
        user.call('topUp', { key: 'a', amountAED: 50, cardToken: 'succeed' }),
      ),
    ).toBe('no-provider');
    expect(await outcome(world.submit(user))).toBe('no-provider');
    expect(await user.call('missingProviders', {})).toEqual([
      'sms',
      'payments',
      'media',
    ]);
  });
});
