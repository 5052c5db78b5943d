import { HOUR, MINUTE, SECOND } from '../../time';
import { checkCode, guessCode, withNewCode } from '../loginCode';

let record;
let now;

const send = (hash = 'right') => {
  record = withNewCode(record, { hash, salt: '' }, now);
};
const guess = hash => {
  const result = guessCode(record, hash, now);
  record = result.record;
  return result.error;
};
const times = (count, action) => Array.from({ length: count }, action);

beforeEach(() => {
  record = undefined;
  now = Date.UTC(2027, 2, 1);
  send();
});

test.each(['١٢٣٤٥٦', '123 456'])('%s is the code 123456', code =>
  expect(checkCode({ code }).value).toEqual({ code: '123456' }),
);

test.each(['', '12345', '1234567', '12345a'])('"%s" is no code', code =>
  expect(checkCode({ code }).problems.code.code).toBe('code-length'),
);

test('a code works once', () =>
  expect(times(2, () => guess('right'))).toEqual([null, 'code-expired']));

test('a code lasts 10 minutes', () => {
  now += 10 * MINUTE - 1;
  expect(guess('wrong')).toBe('wrong-code');
  now += 1;
  expect(guess('right')).toBe('code-expired');
});

test('five wrong guesses spoil a code', () => {
  expect(times(5, () => guess('wrong'))).toEqual(Array(5).fill('wrong-code'));
  expect(guess('right')).toBe('too-many-guesses');
});

test('a new code takes 30 seconds, and replaces the old one', () => {
  now += 29 * SECOND;
  expect(send).toThrow('resend-too-soon');
  now += SECOND;
  send('newer');
  expect([guess('right'), guess('newer')]).toEqual(['wrong-code', null]);
});

test('five codes are sent in an hour, and no more', () => {
  times(4, () => {
    now += MINUTE;
    send();
  });
  now += MINUTE;
  expect(send).toThrow('too-many-codes');
  now += HOUR;
  expect(send).not.toThrow();
});

test('20 wrong guesses across resends lock the target for a day', () => {
  times(4, () => {
    now += HOUR;
    send();
    times(5, () => guess('wrong'));
  });
  expect(guess('right')).toBe('target-locked');
  now += HOUR;
  expect(send).toThrow('target-locked');
  now += 24 * HOUR;
  expect(send).not.toThrow();
});
