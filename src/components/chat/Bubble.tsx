import CheckIcon from 'lucide-react-native/icons/check';
import CheckCheckIcon from 'lucide-react-native/icons/check-check';
import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';
import ClockIcon from 'lucide-react-native/icons/clock';
import { type FC, memo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Millis } from '../../../domain/time';
import { COLORS, RADIUS, TINTS } from '../../constants/theme';
import { useWording } from '../../context/LocaleContext';
import type { ChatOutbox } from '../../hooks/chat/useOutbox';
import type { QueuedMessage } from '../../services/storage/stores';
import { Button } from '../common/Button';
import { Icon } from '../common/Icon';
import { Row } from '../common/layout';
import { Text } from '../common/Text';

const MARKS = {
  queued: ClockIcon,
  sent: CheckIcon,
  read: CheckCheckIcon,
  failed: CircleAlertIcon,
};

export interface BubbleProps {
  text: string;
  sentAt: Millis;
  /** Only the user's own messages have one. */
  mark?: keyof typeof MARKS;
}

export const Bubble = memo<BubbleProps>(({ text, sentAt, mark }) => {
  const { t, format } = useWording();
  return (
    <View
      testID="bubble"
      style={[
        styles.bubble,
        mark && styles.mine,
        mark === 'failed' && styles.failed,
      ]}
    >
      <Text own selectable>
        {text}
      </Text>
      <Row gap={4} style={styles.meta}>
        <Text type="caption" color={mark ? 'text' : 'muted'}>
          {mark === 'queued' || mark === 'failed'
            ? t(`chat.marks.${mark}`)
            : format.clock(sentAt)}
        </Text>
        {mark ? (
          <View accessible role="img" aria-label={t(`chat.marks.${mark}`)}>
            <Icon
              glyph={MARKS[mark]}
              size={14}
              color={mark === 'read' ? 'good' : 'text'}
            />
          </View>
        ) : null}
      </Row>
    </View>
  );
});

export const QueuedBubble: FC<{
  message: QueuedMessage;
  outbox: ChatOutbox;
}> = ({ message, outbox }) => {
  const { t } = useWording();
  return (
    <>
      <Bubble
        text={message.text}
        sentAt={message.queuedAt}
        mark={message.refusal ? 'failed' : 'queued'}
      />
      {message.refusal ? (
        <Row gap={0} style={styles.meta}>
          <Button
            small
            look="plain"
            label={t('common.retry')}
            onPress={() => outbox.resend(message)}
          />
          <Button
            small
            look="plain"
            label={t('common.discard')}
            onPress={() => outbox.drop(message)}
          />
        </Row>
      ) : null}
    </>
  );
};

const styles = StyleSheet.create({
  bubble: {
    alignSelf: 'flex-start',
    maxWidth: '84%',
    paddingHorizontal: 13,
    paddingVertical: 8,
    borderRadius: RADIUS.row,
    backgroundColor: COLORS.raised,
  },
  mine: { alignSelf: 'flex-end', backgroundColor: COLORS.actionDeep },
  failed: { backgroundColor: TINTS.bad },
  meta: { alignSelf: 'flex-end' },
});
