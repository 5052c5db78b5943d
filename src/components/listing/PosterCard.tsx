import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { EMIRATE_NAMES } from '../../../domain/catalog/emirates';
import type { ListingCard } from '../../../domain/listing/listing';
import { COLORS, RADIUS } from '../../constants/theme';
import { useWording } from '../../context/LocaleContext';
import { useOpenListing } from '../../hooks/listing/useOpenListing';
import { headline, keyFacts, SEPARATOR } from '../../utils/describeListing';
import { Column, Row } from '../common/layout';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { VerifiedMark } from '../trust/VerifiedMark';
import { BoostTag } from './BoostTag';
import { Cover } from './Cover';
import { Price } from './Price';
import { SaveButton } from './SaveButton';

export interface PosterCardProps {
  card: ListingCard;
  /** Fills its parent, as in the carousel, and takes the press itself. */
  onPress?: () => void;
  /** A picture of the card, with nothing to press. */
  still?: boolean;
}

/** The large, gold-edged card of a boosted listing. */
export const PosterCard = memo<PosterCardProps>(({ card, onPress, still }) => {
  const wording = useWording();
  const open = useOpenListing();
  const facts = [
    ...keyFacts(wording, card),
    EMIRATE_NAMES[card.emirate][wording.locale],
  ];
  return (
    <View
      testID="listing-card"
      style={[styles.frame, onPress ? styles.filling : styles.inList]}
    >
      <Touchable
        role="link"
        disabled={still}
        onPress={onPress ?? (() => open(card))}
        style={styles.face}
      >
        <Cover
          card={card}
          underText
          style={[styles.photo, onPress ? styles.stretched : styles.wide]}
        />
        <BoostTag listing={card} style={styles.tag} />
        <Text type="heading" numberOfLines={2} maxFontSizeMultiplier={1.3}>
          {headline(wording, card)}
        </Text>
        <Text type="caption" own numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {card.title}
        </Text>
        <Row gap={4}>
          {card.ownerVerified ? <VerifiedMark size={13} /> : null}
          <Column grow>
            <Text
              type="caption"
              color="muted"
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
            >
              {facts.join(SEPARATOR)}
            </Text>
          </Column>
        </Row>
        <Price listing={card} type="figureLarge" />
      </Touchable>
      {still ? null : (
        <SaveButton listingId={card.id} ground="scrim" style={styles.heart} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  frame: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: COLORS.gold,
    backgroundColor: COLORS.page,
  },
  inList: { borderRadius: RADIUS.large },
  // The words start over the photo's faded foot.
  photo: { marginHorizontal: -16, marginBottom: -40 },
  wide: { aspectRatio: 16 / 11 },
  stretched: { flex: 1 },
  filling: { flex: 1, borderRadius: RADIUS.hero },
  face: { flexGrow: 1, paddingHorizontal: 16, paddingBottom: 12 },
  tag: { position: 'absolute', top: 14, start: 14 },
  heart: { position: 'absolute', top: 10, end: 10 },
});
