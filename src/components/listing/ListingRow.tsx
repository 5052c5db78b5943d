import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { EMIRATE_NAMES } from '../../../domain/catalog/emirates';
import type { ListingCard } from '../../../domain/listing/listing';
import { SURFACE } from '../../constants/theme';
import { useWording } from '../../context/LocaleContext';
import { useOpenListing } from '../../hooks/listing/useOpenListing';
import { headline, keyFacts, SEPARATOR } from '../../utils/describeListing';
import { Column, Row } from '../common/layout';
import { Tag } from '../common/Tag';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { VerifiedMark } from '../trust/VerifiedMark';
import { Cover } from './Cover';
import { Price } from './Price';
import { SaveButton } from './SaveButton';

export interface ListingRowProps {
  card: ListingCard;
  /** Why it is no longer for sale. It greys the row. */
  ended?: string;
  withoutHeart?: boolean;
  /** A picture of the card, with nothing to press. */
  still?: boolean;
}

export const ListingRow = memo<ListingRowProps>(
  ({ card, ended, still, withoutHeart = still }) => {
    const wording = useWording();
    const open = useOpenListing();
    return (
      <View testID="listing-card" style={styles.frame}>
        <Touchable
          role="link"
          disabled={still}
          onPress={() => open(card)}
          style={styles.row}
        >
          <Cover
            small
            card={card}
            style={[styles.photo, ended ? styles.ended : null]}
          />
          <Column grow style={styles.words}>
            <View style={withoutHeart ? null : styles.besideHeart}>
              <Text
                type="strong"
                color={ended ? 'muted' : 'text'}
                numberOfLines={2}
              >
                {headline(wording, card)}
              </Text>
              <Text type="caption" color="muted" own numberOfLines={1}>
                {card.title}
              </Text>
            </View>
            <Text type="caption" color="muted" numberOfLines={1}>
              {keyFacts(wording, card).join(SEPARATOR)}
            </Text>
            <Row apart wrap style={styles.foot}>
              {ended ? <Tag label={ended} /> : <Price listing={card} />}
              <Row gap={4}>
                {card.ownerVerified ? <VerifiedMark size={13} /> : null}
                <Text type="caption" color="muted">
                  {EMIRATE_NAMES[card.emirate][wording.locale]}
                </Text>
              </Row>
            </Row>
          </Column>
        </Touchable>
        {withoutHeart ? null : (
          <SaveButton listingId={card.id} style={styles.heart} />
        )}
      </View>
    );
  },
);

const styles = StyleSheet.create({
  frame: { ...SURFACE, overflow: 'hidden' },
  row: { flexDirection: 'row' },
  photo: { width: 124, maxWidth: '36%', minHeight: 124 },
  ended: { opacity: 0.3 },
  words: {
    justifyContent: 'space-between',
    paddingHorizontal: 12,
    paddingVertical: 10,
  },
  besideHeart: { paddingEnd: 26 },
  foot: { marginTop: 4, rowGap: 0 },
  heart: { position: 'absolute', top: 0, end: 0 },
});
