import { type FC, memo } from 'react';
import { StyleSheet } from 'react-native';
import type { ListingCard } from '../../../domain/listing/listing';
import { SURFACE } from '../../constants/theme';
import { useWording } from '../../context/LocaleContext';
import { useOpenListing } from '../../hooks/listing/useOpenListing';
import { headline, keyFacts, SEPARATOR } from '../../utils/describeListing';
import { Column, Strip } from '../common/layout';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { BoostTag } from './BoostTag';
import { Cover } from './Cover';
import { Price } from './Price';

const Tile = memo<{ card: ListingCard }>(({ card }) => {
  const wording = useWording();
  const open = useOpenListing();
  return (
    <Touchable role="link" onPress={() => open(card)} style={styles.tile}>
      <Cover card={card} style={styles.photo} />
      <BoostTag listing={card} style={styles.tag} />
      <Column gap={2} style={styles.words}>
        <Price listing={card} />
        <Text type="label" numberOfLines={2}>
          {headline(wording, card)}
        </Text>
        <Text type="caption" color="muted" numberOfLines={1}>
          {keyFacts(wording, card).join(SEPARATOR)}
        </Text>
      </Column>
    </Touchable>
  );
});

export const CardStrip: FC<{ cards: ListingCard[]; testID?: string }> = ({
  cards,
  testID,
}) => (
  <Strip gap={11} testID={testID}>
    {cards.map(card => (
      <Tile key={card.id} card={card} />
    ))}
  </Strip>
);

const styles = StyleSheet.create({
  tile: { ...SURFACE, width: 168, overflow: 'hidden' },
  photo: { aspectRatio: 4 / 3 },
  tag: { position: 'absolute', top: 8, start: 8 },
  words: { padding: 10 },
});
