import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import type { FC } from 'react';
import { StyleSheet } from 'react-native';
import type { ListingCard } from '../../../domain/listing/listing';
import { SURFACE } from '../../constants/theme';
import { useWording } from '../../context/LocaleContext';
import { useOpenListing } from '../../hooks/listing/useOpenListing';
import { headline } from '../../utils/describeListing';
import { Icon } from '../common/Icon';
import { Column } from '../common/layout';
import { Pinned } from '../common/Screen';
import { Tag } from '../common/Tag';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { Cover } from '../listing/Cover';
import { Price } from '../listing/Price';

export const PinnedListing: FC<{ card: ListingCard; isLive: boolean }> = ({
  card,
  isLive,
}) => {
  const wording = useWording();
  const open = useOpenListing();
  return (
    <Pinned>
      <Touchable role="link" onPress={() => open(card)} style={styles.row}>
        <Cover small card={card} style={styles.cover} />
        <Column grow>
          <Text type="label" numberOfLines={1}>
            {headline(wording, card)}
          </Text>
          {isLive ? (
            <Price listing={card} />
          ) : (
            <Tag label={wording.t('listing.unavailable')} />
          )}
        </Column>
        <Icon glyph={ChevronRightIcon} color="muted" directional />
      </Touchable>
    </Pinned>
  );
};

const styles = StyleSheet.create({
  row: {
    ...SURFACE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 8,
  },
  cover: { width: 64, height: 48, borderRadius: 8 },
});
