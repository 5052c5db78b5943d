import fc from 'fast-check';
import {
  chatKey,
  checkMessage,
  newConversation,
  previewOf,
  withMessage,
} from '../chat';

const chat = newConversation({ id: 'car-1', ownerId: 'seller' }, 'buyer');

test('a chat’s id names its listing and its buyer', () =>
  expect(chatKey(chat.id)).toEqual({ listingId: 'car-1', buyerId: 'buyer' }));

test('a message has 1 to 2,000 characters', () =>
  expect(
    [' \n', 'ش'.repeat(2000), 'ش'.repeat(2001)].map(
      text => checkMessage(text).problem?.code,
    ),
  ).toEqual(['required', undefined, 'too-long']));

test('a preview never cuts an emoji in half', () =>
  expect(previewOf(`a${'🚗'.repeat(500)}`)).toMatch(/^a🚗{1,200}$/u));

test('messages counted in any order give the same chat', () => {
  const messages = ['buyer', 'buyer', 'seller', 'buyer'].map(
    (senderId, index) => ({
      kind: 'text',
      text: `Message ${index}`,
      senderId,
      sentAt: index + 1,
    }),
  );
  fc.assert(
    fc.property(fc.shuffledSubarray(messages, { minLength: 4 }), shuffled => {
      expect(shuffled.reduce(withMessage, chat)).toMatchObject({
        lastMessage: { text: 'Message 3' },
        lastMessageAt: 4,
        unread: { seller: 3, buyer: 1 },
      });
    }),
    { seed: 971 },
  );
});
