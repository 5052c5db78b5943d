import BadgeCheckIcon from 'lucide-react-native/icons/badge-check';
import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../common/Icon';

export const VerifiedMark: FC<{ size?: number }> = ({ size = 17 }) => {
  const { t } = useTranslation();
  return (
    <View accessible role="img" aria-label={t('trust.verified')}>
      <Icon glyph={BadgeCheckIcon} size={size} color="action" />
    </View>
  );
};
