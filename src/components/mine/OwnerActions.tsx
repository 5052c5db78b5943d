import CircleCheckIcon from 'lucide-react-native/icons/circle-check';
import CopyPlusIcon from 'lucide-react-native/icons/copy-plus';
import MegaphoneIcon from 'lucide-react-native/icons/megaphone';
import PencilIcon from 'lucide-react-native/icons/pencil';
import RocketIcon from 'lucide-react-native/icons/rocket';
import RotateCwIcon from 'lucide-react-native/icons/rotate-cw';
import TrashIcon from 'lucide-react-native/icons/trash';
import type { FC } from 'react';
import { canMove } from '../../../domain/listing/lifecycle';
import { isOnMarket, type Listing } from '../../../domain/listing/listing';
import { useWording } from '../../context/LocaleContext';
import { useOwnerMoves } from '../../hooks/listing/useOwnerMoves';
import { useGo } from '../../hooks/useGo';
import { Button } from '../common/Button';
import { Row } from '../common/layout';
import { MenuButton, type MenuItems } from '../common/Menu';

/** The first two things that an owner can do are buttons, and the rest a menu. */
export const OwnerActions: FC<{ listing: Listing }> = ({ listing }) => {
  const { t } = useWording();
  const go = useGo();
  const moves = useOwnerMoves(listing);
  const { id, status } = listing;

  const offered: MenuItems = [
    canMove(listing, 'edit') && {
      label: t(status === 'rejected' ? 'mine.fix' : 'common.edit'),
      icon: PencilIcon,
      onPress: moves.edit,
    },
    canMove(listing, 'boost') && {
      label: t('boost.title'),
      icon: RocketIcon,
      color: 'gold',
      onPress: () => go.to('Boost', { id }),
    },
    canMove(listing, 'markSold') && {
      label: t('mine.markSold'),
      icon: CircleCheckIcon,
      onPress: moves.markSold,
    },
    canMove(listing, 'renew') && {
      label: t('mine.renew'),
      icon: RotateCwIcon,
      onPress: moves.renew,
    },
    isOnMarket(listing) && {
      label: t('requests.fitting'),
      icon: MegaphoneIcon,
      onPress: () => go.to('FittingRequests', { id }),
    },
    status !== 'removed' && {
      label: t('mine.postSimilar'),
      icon: CopyPlusIcon,
      onPress: moves.postSimilar,
    },
    {
      label: t('mine.delete'),
      icon: TrashIcon,
      color: 'bad',
      onPress: moves.remove,
    },
  ];
  const items = offered.filter(item => item !== false);

  return (
    <Row>
      {items.slice(0, 2).map(({ color, ...item }) => (
        <Button
          key={item.label}
          {...item}
          grow
          small
          look={color === 'gold' ? 'boost' : 'secondary'}
          disabled={moves.busy}
        />
      ))}
      {items.length > 2 ? (
        <MenuButton ground="raised" items={items.slice(2)} />
      ) : null}
    </Row>
  );
};
