import { Refusal } from '../../../../domain/calls/errors';
import { outboxStore } from '../../storage/stores';
import { drain } from '../outbox';

const outbox = outboxStore('me');
const queued = id => ({ id, refusal: null });

let arrived;
const deliver = async ({ id }) => arrived.push(id);
const failingOn = (id, error) => message =>
  message.id === id ? Promise.reject(error) : deliver(message);

beforeEach(() => {
  arrived = [];
  return outbox.update(() => ['a', 'b', 'c'].map(queued));
});

test('two drains at once send each message once, in order', async () => {
  await Promise.all([drain(outbox, deliver), drain(outbox, deliver)]);

  expect(arrived).toEqual(['a', 'b', 'c']);
  expect(outbox.peek()).toEqual([]);
});

test('a message written during a drain goes last', async () => {
  await drain(outbox, async message => {
    if (message.id === 'a') {
      await outbox.update(queue => [...queue, queued('d')]);
    }
    await deliver(message);
  });

  expect(arrived).toEqual(['a', 'b', 'c', 'd']);
});

test.each([
  new Refusal('offline'),
  new Refusal('unreachable'),
  new Error('a bug'),
])('nothing overtakes a message held up by %s', async error => {
  await drain(outbox, failingOn('b', error));
  expect(arrived).toEqual(['a']);

  await drain(outbox, deliver);
  expect(arrived).toEqual(['a', 'b', 'c']);
});

test('a message refused for good is marked, and holds up nothing', async () => {
  await drain(outbox, failingOn('b', new Refusal('blocked')));
  await drain(outbox, deliver);

  expect(arrived).toEqual(['a', 'c']);
  expect(outbox.peek()).toEqual([{ id: 'b', refusal: 'blocked' }]);
});
