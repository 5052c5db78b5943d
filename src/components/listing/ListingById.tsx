import ImageOffIcon from 'lucide-react-native/icons/image-off';
import { memo } from 'react';
import { cardOf, isPublic } from '../../../domain/listing/listing';
import { useWording } from '../../context/LocaleContext';
import { useHiddenOwners } from '../../hooks/account/useHiddenOwners';
import { useDoc } from '../../hooks/data/useDoc';
import { useOnline } from '../../hooks/data/useOnline';
import { endedText } from '../../utils/describeListing';
import { Button } from '../common/Button';
import { Icon } from '../common/Icon';
import { Column, Panel, Row } from '../common/layout';
import { Skeleton } from '../common/Skeleton';
import { Text } from '../common/Text';
import { ListingRow } from './ListingRow';
import { SaveButton } from './SaveButton';

/** A listing's row from its id alone. What has left the market is greyed out. */
export const ListingById = memo<{ id: string; withoutHeart?: boolean }>(
  ({ id, withoutHeart }) => {
    const { t } = useWording();
    const online = useOnline();
    const { hiddenOwners } = useHiddenOwners();
    const {
      data: listing,
      error,
      refetch,
    } = useDoc('listings', id, { fresh: false });

    if (
      listing &&
      isPublic(listing) &&
      !hiddenOwners.includes(listing.ownerId)
    ) {
      return (
        <ListingRow
          card={cardOf(listing)}
          ended={endedText(t, listing)}
          withoutHeart={withoutHeart}
        />
      );
    }
    if (listing === undefined && online && !error) {
      return <Skeleton heights={[124]} />;
    }
    return (
      <Panel>
        <Row gap={12}>
          <Icon glyph={ImageOffIcon} color="muted" />
          <Column grow>
            <Text color="muted">
              {t(
                listing === undefined
                  ? 'common.errorTitle'
                  : 'listing.unavailable',
              )}
            </Text>
          </Column>
          {error ? (
            <Button
              small
              look="plain"
              label={t('common.retry')}
              onPress={refetch}
            />
          ) : null}
          {withoutHeart ? null : <SaveButton listingId={id} />}
        </Row>
      </Panel>
    );
  },
);
