import type { LucideIcon } from 'lucide-react-native';
import type { FC } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import {
  CENTRED,
  type Color,
  COLORS,
  RADIUS,
  TOUCH,
} from '../../constants/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const LOOKS = {
  primary: { fill: 'action', edge: 'action', ink: 'ink' },
  secondary: { fill: 'raised', edge: 'edge', ink: 'text' },
  approve: { fill: 'good', edge: 'good', ink: 'ink' },
  boost: { fill: 'gold', edge: 'gold', ink: 'ink' },
  danger: { fill: 'clear', edge: 'bad', ink: 'bad' },
  plain: { fill: 'clear', edge: 'clear', ink: 'action' },
} satisfies Record<string, Record<string, Color>>;

export interface ButtonProps {
  label: string;
  onPress(): void;
  look?: keyof typeof LOOKS;
  icon?: LucideIcon;
  busy?: boolean;
  disabled?: boolean;
  /** Shares its row equally with the others that grow. */
  grow?: boolean;
  small?: boolean;
}

export const Button: FC<ButtonProps> = ({
  label,
  onPress,
  look = 'primary',
  icon,
  busy = false,
  disabled = false,
  grow,
  small,
}) => {
  const { fill, edge, ink } = LOOKS[look];
  const glyph = icon ? (
    <Icon glyph={icon} size={small ? 16 : 18} color={ink} />
  ) : null;
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={onPress}
      style={[
        styles.button,
        { backgroundColor: COLORS[fill], borderColor: COLORS[edge] },
        small && styles.small,
        grow && styles.grow,
        disabled && styles.disabled,
      ]}
    >
      {busy ? <ActivityIndicator aria-hidden color={COLORS[ink]} /> : glyph}
      <Text
        type={small ? 'label' : 'strong'}
        color={ink}
        centred
        maxFontSizeMultiplier={grow ? 1.35 : 2}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    ...CENTRED,
    flexDirection: 'row',
    gap: 6,
    minHeight: 50,
    paddingHorizontal: 18,
    paddingVertical: 6,
    borderRadius: RADIUS.field,
    borderWidth: 1,
  },
  small: { minHeight: TOUCH, paddingHorizontal: 12 },
  grow: { flex: 1, paddingHorizontal: 6 },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1 },
});
