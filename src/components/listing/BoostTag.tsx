import CrownIcon from 'lucide-react-native/icons/crown';
import SparklesIcon from 'lucide-react-native/icons/sparkles';
import type { FC } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { type Boosted, paidTier } from '../../../domain/boost/boost';
import { useWording } from '../../context/LocaleContext';
import { Tag } from '../common/Tag';

export const BoostTag: FC<{
  listing: Boosted;
  style?: StyleProp<ViewStyle>;
}> = ({ listing, style }) => {
  const { t } = useWording();
  const tier = paidTier(listing, Date.now());
  return tier ? (
    <Tag
      solid
      tone="gold"
      icon={tier === 'vip' ? CrownIcon : SparklesIcon}
      label={t(`boost.tiers.${tier}`)}
      style={style}
    />
  ) : null;
};
