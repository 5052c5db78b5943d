import Share2Icon from 'lucide-react-native/icons/share-2';
import ShieldXIcon from 'lucide-react-native/icons/shield-x';
import { type FC, useState } from 'react';
import type { ListingCard } from '../../../domain/listing/listing';
import { REASONS_FOR } from '../../../domain/moderation/verdict';
import { useEnvironment } from '../../context/EnvironmentContext';
import { useFeedback } from '../../context/FeedbackContext';
import { useWording } from '../../context/LocaleContext';
import { useAccount } from '../../hooks/account/useAccount';
import { useCall } from '../../hooks/data/useAction';
import { listingLink } from '../../navigation/links';
import { headline } from '../../utils/describeListing';
import { IconButton } from '../common/IconButton';
import { MenuButton } from '../common/Menu';
import { SaveButton } from '../listing/SaveButton';
import { GroundsSheet } from '../trust/Grounds';
import { useSafetyItems } from '../trust/useSafetyItems';

/** Share, save and the menu, for the detail's header. */
export const ListingMenu: FC<{ card: ListingCard }> = ({ card }) => {
  const { device, settings } = useEnvironment();
  const { toastError } = useFeedback();
  const wording = useWording();
  const { t, format } = wording;
  const account = useAccount();
  const [removing, setRemoving] = useState(false);
  const remove = useCall('removeListing');
  const items = useSafetyItems(
    { targetType: 'listing', targetId: card.id },
    card.ownerId,
  );

  const share = (): Promise<void> =>
    device
      .share(
        [
          headline(wording, card),
          format.money(card.priceAED),
          listingLink(settings.linkOrigin, card.id),
        ].join('\n'),
      )
      .catch(toastError);

  return (
    <>
      <IconButton
        glyph={Share2Icon}
        label={t('common.share')}
        onPress={share}
      />
      {account?.id === card.ownerId ? null : (
        <>
          <SaveButton listingId={card.id} />
          <MenuButton
            items={[
              ...items,
              account?.role === 'moderator' && {
                label: t('moderation.removeListing'),
                icon: ShieldXIcon,
                color: 'caution',
                onPress: () => setRemoving(true),
              },
            ]}
          />
        </>
      )}
      {removing ? (
        <GroundsSheet
          action={t('moderation.removeListing')}
          reasons={REASONS_FOR.takedown}
          onClose={() => setRemoving(false)}
          onChoose={grounds => remove.run({ id: card.id, grounds })}
        />
      ) : null}
    </>
  );
};
