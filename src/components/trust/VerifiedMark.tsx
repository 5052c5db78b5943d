import BadgeCheckIcon from 'lucide-react-native/icons/badge-check';
import type { FC } from 'react';
import { View } from 'react-native';
import { useWording } from '../../context/LocaleContext';
import { Icon } from '../common/Icon';

export const VerifiedMark: FC<{ size?: number }> = ({ size = 17 }) => {
  const { t } = useWording();
  return (
    <View accessible role="img" aria-label={t('trust.verified')}>
      <Icon glyph={BadgeCheckIcon} size={size} color="action" />
    </View>
  );
};
