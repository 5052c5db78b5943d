import type { FC } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import {
  CENTRED,
  type Color,
  COLORS,
  RADIUS,
  TOUCH,
} from '../../constants/theme';
import { useWording } from '../../context/LocaleContext';
import { CountBadge } from './CountBadge';
import { Icon, type IconProps } from './Icon';
import { Touchable } from './Touchable';

export interface IconButtonProps extends IconProps {
  label: string;
  onPress(): void;
  ground?: Color;
  count?: number;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export const IconButton: FC<IconButtonProps> = ({
  label,
  onPress,
  ground = 'clear',
  count = 0,
  disabled,
  style,
  ...icon
}) => {
  const { t } = useWording();
  return (
    <Touchable
      aria-label={
        count > 0 ? t('common.withUnread', { label, unread: count }) : label
      }
      disabled={disabled}
      onPress={onPress}
      style={[styles.button, { backgroundColor: COLORS[ground] }, style]}
    >
      <Icon {...icon} />
      <CountBadge count={count} style={styles.badge} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    ...CENTRED,
    width: TOUCH,
    height: TOUCH,
    borderRadius: RADIUS.round,
  },
  badge: { position: 'absolute', top: 0, end: 0 },
});
