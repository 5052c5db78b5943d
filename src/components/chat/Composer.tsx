import HandCoinsIcon from 'lucide-react-native/icons/hand-coins';
import SendHorizontalIcon from 'lucide-react-native/icons/send-horizontal';
import { type FC, useState } from 'react';
import { StyleSheet } from 'react-native';
import { chatKey, checkMessage } from '../../../domain/chat/chat';
import type { Problem } from '../../../domain/input/checks';
import { RADIUS, TOUCH } from '../../constants/theme';
import { useWording } from '../../context/LocaleContext';
import type { Chat } from '../../hooks/chat/useChat';
import { Chip } from '../common/Chip';
import { ErrorLine } from '../common/ErrorLine';
import { IconButton } from '../common/IconButton';
import { Input } from '../common/Input';
import { Row, Strip } from '../common/layout';
import { Footer } from '../common/Screen';
import { AlertsPrompt } from '../inbox/AlertsPrompt';
import { OfferSheet } from './OfferSheet';

const OPENERS = ['available', 'bestPrice', 'viewing'] as const;
const ANSWERS = ['stillAvailable', 'whenSuits'] as const;

export const Composer: FC<{ chat: Chat }> = ({ chat }) => {
  const { t, problemText } = useWording();
  const [text, setText] = useState('');
  const [problem, setProblem] = useState<Problem>();
  const [offering, setOffering] = useState(false);
  const { thread, outbox, userId } = chat;
  const hasSpoken =
    outbox.queued.length > 0 ||
    thread.hasMore ||
    thread.data?.some(({ senderId }) => senderId === userId);

  const send = (): void => {
    const checked = checkMessage(text);
    setProblem(checked.problem);
    if (!checked.problem) {
      outbox.send(checked.value);
      setText('');
    }
  };

  return (
    <Footer>
      {hasSpoken ? <AlertsPrompt body={t('chat.alertsPrompt')} /> : null}
      {hasSpoken === false ? (
        <Strip>
          {(chatKey(chat.id).buyerId === userId ? OPENERS : ANSWERS).map(
            reply => (
              <Chip
                key={reply}
                label={t(`chat.quick.${reply}`)}
                onPress={() => outbox.send(t(`chat.quick.${reply}`))}
              />
            ),
          )}
        </Strip>
      ) : null}
      <ErrorLine
        text={
          problem?.code === 'required'
            ? t('chat.emptyMessage')
            : problemText(problem)
        }
      />
      <Row style={styles.row}>
        {chat.isLive ? (
          <IconButton
            glyph={HandCoinsIcon}
            color="action"
            ground="raised"
            label={t('chat.makeOffer')}
            onPress={() => setOffering(true)}
          />
        ) : null}
        <Input
          label={t('chat.message')}
          placeholder={t('chat.message')}
          multiline
          numberOfLines={text ? undefined : 1}
          value={text}
          onChangeText={typed => {
            setText(typed);
            setProblem(undefined);
          }}
          style={styles.input}
        />
        <IconButton
          glyph={SendHorizontalIcon}
          directional
          color="ink"
          ground="action"
          label={t('chat.send')}
          onPress={send}
        />
      </Row>
      {offering ? (
        <OfferSheet chat={chat} onClose={() => setOffering(false)} />
      ) : null}
    </Footer>
  );
};

const styles = StyleSheet.create({
  row: { alignItems: 'flex-end' },
  input: {
    flex: 1,
    minHeight: TOUCH,
    maxHeight: 140,
    borderRadius: RADIUS.large,
  },
});
