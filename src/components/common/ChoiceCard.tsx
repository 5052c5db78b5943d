import CheckIcon from 'lucide-react-native/icons/check';
import type { FC, PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { CENTRED, COLORS, RADIUS, SURFACE, TINTS } from '../../constants/theme';
import { Icon } from './Icon';
import { Column } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ChoiceCardProps extends PropsWithChildren {
  label: string;
  hint?: string;
  selected: boolean;
  role?: 'radio' | 'checkbox';
  disabled?: boolean;
  onPress(): void;
}

export const ChoiceCard: FC<ChoiceCardProps> = ({
  label,
  hint,
  selected,
  role = 'radio',
  disabled,
  onPress,
  children,
}) => (
  <Touchable
    role={role}
    aria-checked={selected}
    disabled={disabled}
    onPress={onPress}
    style={[
      styles.card,
      selected && styles.selected,
      disabled && styles.disabled,
    ]}
  >
    <View style={[styles.mark, styles[role], selected && styles.marked]}>
      {selected ? <Icon glyph={CheckIcon} size={14} color="ink" /> : null}
    </View>
    <Column grow gap={2}>
      <Text type="strong">{label}</Text>
      {hint ? (
        <Text type="small" color="muted">
          {hint}
        </Text>
      ) : null}
    </Column>
    {children}
  </Touchable>
);

const styles = StyleSheet.create({
  card: {
    ...SURFACE,
    borderColor: COLORS.edge,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 52,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  selected: { borderColor: COLORS.action, backgroundColor: TINTS.action },
  disabled: { opacity: 0.5 },
  mark: {
    ...CENTRED,
    width: 22,
    height: 22,
    borderWidth: 1.5,
    borderColor: COLORS.muted,
  },
  radio: { borderRadius: RADIUS.round },
  checkbox: { borderRadius: 6 },
  marked: { borderColor: COLORS.action, backgroundColor: COLORS.action },
});
