import { type FC, useState } from 'react';
import { StyleSheet } from 'react-native';
import type { Message } from '../../../domain/chat/chat';
import type { OfferStatus } from '../../../domain/offers/offer';
import { COLORS, type Tone } from '../../constants/theme';
import { useWording } from '../../context/LocaleContext';
import type { Chat } from '../../hooks/chat/useChat';
import { useCall } from '../../hooks/data/useAction';
import { useDoc } from '../../hooks/data/useDoc';
import { SEPARATOR } from '../../utils/describeListing';
import { Button } from '../common/Button';
import { Panel, Row } from '../common/layout';
import { Money } from '../common/Money';
import { Tag } from '../common/Tag';
import { Text } from '../common/Text';
import { OfferSheet } from './OfferSheet';

export interface OfferCardProps {
  chat: Chat;
  message: Extract<Message, { kind: 'offer' }>;
}

const TONES: Record<OfferStatus, Tone> = {
  open: 'action',
  accepted: 'good',
  rejected: 'bad',
  countered: 'muted',
  superseded: 'muted',
};

export const OfferCard: FC<OfferCardProps> = ({
  chat,
  message: { offerId, senderId, amountAED, sentAt, status: lastSeen },
}) => {
  const { t, format } = useWording();
  const [countering, setCountering] = useState(false);
  const respond = useCall('respondOffer');
  const isMine = senderId === chat.userId;
  // The thread listens to recent messages only, so an older offer's end is looked up.
  const hasEnded =
    lastSeen === 'open' &&
    chat.conversation &&
    chat.conversation.lastMessageAt >= sentAt &&
    chat.conversation.openOffers[senderId] !== offerId;
  const status =
    useDoc('offers', hasEnded ? offerId : null).data?.status ?? lastSeen;
  const answer = (type: 'accept' | 'reject') => () =>
    respond.run({ offerId, response: { type } });

  return (
    <Panel testID="offer" gap={8} style={[styles.card, isMine && styles.mine]}>
      <Row apart wrap>
        <Text type="caption" color="muted">
          {[
            t(isMine ? 'chat.yourOfferShort' : 'chat.theirOffer'),
            format.clock(sentAt),
          ].join(SEPARATOR)}
        </Text>
        <Tag tone={TONES[status]} label={t(`chat.offerStatus.${status}`)} />
      </Row>
      <Money
        amount={format.number(amountAED)}
        type="figureLarge"
        color={TONES[status] === 'muted' ? 'muted' : undefined}
      />
      {status === 'open' && !isMine && !chat.closedBy ? (
        <Row gap={6}>
          <Button
            grow
            small
            look="danger"
            label={t('chat.reject')}
            disabled={respond.busy}
            onPress={answer('reject')}
          />
          {chat.isLive ? (
            <>
              <Button
                grow
                small
                look="secondary"
                label={t('chat.counter')}
                disabled={respond.busy}
                onPress={() => setCountering(true)}
              />
              <Button
                grow
                small
                look="approve"
                label={t('chat.accept')}
                disabled={respond.busy}
                onPress={answer('accept')}
              />
            </>
          ) : null}
        </Row>
      ) : null}
      {countering ? (
        <OfferSheet
          chat={chat}
          parentId={offerId}
          onClose={() => setCountering(false)}
        />
      ) : null}
    </Panel>
  );
};

const styles = StyleSheet.create({
  card: {
    alignSelf: 'flex-start',
    width: 290,
    maxWidth: '100%',
    borderColor: COLORS.edge,
  },
  mine: { alignSelf: 'flex-end', width: 240 },
});
