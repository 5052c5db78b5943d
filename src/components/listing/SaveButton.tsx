import HeartIcon from 'lucide-react-native/icons/heart';
import type { FC } from 'react';
import { useIntent } from '../../context/IntentContext';
import { useWording } from '../../context/LocaleContext';
import { SAVED_LISTINGS } from '../../hooks/account/idSets';
import { useHasId } from '../../hooks/data/useIdSet';
import { IconButton, type IconButtonProps } from '../common/IconButton';

export const SaveButton: FC<
  { listingId: string } & Pick<IconButtonProps, 'ground' | 'style'>
> = ({ listingId, ...look }) => {
  const { t } = useWording();
  const saved = useHasId(SAVED_LISTINGS, listingId);
  const perform = useIntent();
  return (
    <IconButton
      {...look}
      glyph={HeartIcon}
      filled={saved}
      color={saved ? 'heart' : 'text'}
      label={t(saved ? 'listing.unsave' : 'listing.save')}
      onPress={() => perform({ type: saved ? 'unsave' : 'save', listingId })}
    />
  );
};
