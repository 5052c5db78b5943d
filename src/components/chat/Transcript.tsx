import HandshakeIcon from 'lucide-react-native/icons/handshake';
import ShieldAlertIcon from 'lucide-react-native/icons/shield-alert';
import type { FC } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import type { Message } from '../../../domain/chat/chat';
import type { Millis } from '../../../domain/time';
import { MARGIN } from '../../constants/theme';
import { useWording } from '../../context/LocaleContext';
import type { Chat } from '../../hooks/chat/useChat';
import type { QueuedMessage } from '../../services/storage/stores';
import { isSameDay } from '../../utils/format';
import { Banner } from '../common/Banner';
import { Column } from '../common/layout';
import { Waiting } from '../common/Loaded';
import { ListEnd } from '../common/PagedList';
import { Text } from '../common/Text';
import { Bubble, QueuedBubble } from './Bubble';
import { OfferCard } from './OfferCard';

const Entry: FC<{ chat: Chat; message: Message }> = ({ chat, message }) => {
  const { t, format } = useWording();
  if (message.kind === 'offer') {
    return <OfferCard chat={chat} message={message} />;
  }
  if (message.kind === 'system') {
    return (
      <Banner
        tone="good"
        icon={HandshakeIcon}
        title={t('chat.offerAccepted', {
          amount: format.money(message.amountAED),
        })}
        body={t('chat.nextSteps')}
      />
    );
  }
  const isRead =
    message.sentAt <= (chat.conversation?.readAt[chat.otherId ?? ''] ?? 0);
  return (
    <Bubble
      text={message.text}
      sentAt={message.sentAt}
      mark={
        message.senderId !== chat.userId ? undefined : isRead ? 'read' : 'sent'
      }
    />
  );
};

const timeOf = (message: Message | QueuedMessage): Millis =>
  'sentAt' in message ? message.sentAt : message.queuedAt;

export const Transcript: FC<{ chat: Chat }> = ({ chat }) => {
  const { t, format } = useWording();
  const { thread, outbox } = chat;
  const sent = thread.data ?? [];
  const rows = [
    ...outbox.queued
      .filter(({ id }) => !sent.some(message => message.id === id))
      .reverse(),
    ...sent,
  ];
  const tip = (
    <Banner tone="muted" icon={ShieldAlertIcon} body={t('chat.safety')} />
  );

  return (
    <FlatList
      inverted
      tabIndex={0}
      testID="transcript"
      data={rows}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => {
        const older = rows[index + 1];
        return (
          <Column gap={6}>
            {older && isSameDay(timeOf(older), timeOf(item)) ? null : (
              <Text type="caption" color="muted" centred>
                {format.day(timeOf(item))}
              </Text>
            )}
            {'sentAt' in item ? (
              <Entry chat={chat} message={item} />
            ) : (
              <QueuedBubble message={item} outbox={outbox} />
            )}
          </Column>
        );
      }}
      ListFooterComponent={
        <View>
          {thread.data || rows.length > 0 ? (
            thread.hasMore ? (
              <ListEnd list={thread} />
            ) : (
              tip
            )
          ) : (
            <Waiting on={thread} skeleton={[60, 60]} />
          )}
        </View>
      }
      onEndReached={thread.isStalled ? null : thread.loadMore}
      onEndReachedThreshold={0.3}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
};

const styles = StyleSheet.create({
  content: { gap: 8, paddingHorizontal: MARGIN, paddingVertical: 12 },
});
