import type { FC } from 'react';
import { StyleSheet } from 'react-native';
import { type Conversation, otherParty } from '../../../domain/chat/chat';
import { RADIUS, SURFACE } from '../../constants/theme';
import { useWording } from '../../context/LocaleContext';
import { useUserId } from '../../context/SessionContext';
import { useGo } from '../../hooks/useGo';
import { headline } from '../../utils/describeListing';
import { CountBadge } from '../common/CountBadge';
import { Column, Row } from '../common/layout';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { Cover } from '../listing/Cover';
import { PersonName } from '../trust/Person';

export const ChatRow: FC<{ chat: Conversation }> = ({ chat }) => {
  const wording = useWording();
  const { t, format } = wording;
  const go = useGo();
  const userId = useUserId() ?? '';
  const unread = chat.unread[userId] ?? 0;
  const last = chat.lastMessage;
  const preview =
    !last || last.kind === 'text'
      ? last?.text
      : t(last.kind === 'offer' ? 'chat.offerOf' : 'chat.offerAccepted', {
          amount: format.money(last.amountAED),
        });

  return (
    <Touchable
      role="link"
      accessibilityHint={unread > 0 ? t('inbox.unread') : undefined}
      onPress={() => go.to('Chat', { id: chat.id })}
      style={styles.row}
    >
      <Cover small card={chat.listing} style={styles.cover} />
      <Column grow>
        <Row apart>
          <PersonName userId={otherParty(chat, userId)} />
          <Text type="caption" color="muted">
            {format.ago(chat.lastMessageAt)}
          </Text>
        </Row>
        <Text type="caption" color="action" numberOfLines={1}>
          {headline(wording, chat.listing)}
        </Text>
        <Row apart>
          <Text
            type="small"
            color={unread > 0 ? 'text' : 'muted'}
            own
            numberOfLines={1}
          >
            {preview}
          </Text>
          <CountBadge count={unread} />
        </Row>
      </Column>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {
    ...SURFACE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 10,
  },
  cover: { width: 64, height: 64, borderRadius: RADIUS.field },
});
