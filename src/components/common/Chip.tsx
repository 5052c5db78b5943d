import type { LucideIcon } from 'lucide-react-native';
import XIcon from 'lucide-react-native/icons/x';
import type { FC } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { CENTRED, COLORS, RADIUS, TINTS, TOUCH } from '../../constants/theme';
import { useWording } from '../../context/LocaleContext';
import { Icon } from './Icon';
import { Row } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ChipProps {
  label: string;
  onPress(): void;
  /** Makes it one of several choices. */
  role?: 'radio' | 'checkbox';
  selected?: boolean;
  /** Pressing takes it away. */
  removable?: boolean;
  icon?: LucideIcon;
}

export const Chip: FC<ChipProps> = ({
  label,
  onPress,
  role,
  selected = false,
  removable,
  icon,
}) => {
  const { t } = useWording();
  const lit = selected || removable;
  const color = lit ? 'action' : 'text';
  return (
    <Touchable
      role={role ?? 'button'}
      aria-checked={role ? selected : undefined}
      aria-label={removable ? t('common.removeNamed', { name: label }) : label}
      onPress={onPress}
      style={styles.target}
    >
      <Row gap={6} style={[styles.chip, lit && styles.lit]}>
        {icon ? <Icon glyph={icon} size={15} color={color} /> : null}
        <Text type="label" color={color} style={styles.label}>
          {label}
        </Text>
        {removable ? <Icon glyph={XIcon} size={14} color={color} /> : null}
      </Row>
    </Touchable>
  );
};

/** Chips that wrap. Their own touch margins space the lines. */
export const ChipCloud: FC<ViewProps> = props => (
  <View {...props} style={styles.cloud} />
);

const styles = StyleSheet.create({
  target: {
    minHeight: TOUCH,
    minWidth: TOUCH,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: 4,
  },
  chip: {
    ...CENTRED,
    minHeight: 36,
    paddingHorizontal: 13,
    borderRadius: RADIUS.round,
    borderWidth: 1,
    borderColor: COLORS.edge,
    backgroundColor: COLORS.card,
  },
  lit: { borderColor: COLORS.action, backgroundColor: TINTS.action },
  label: { flexShrink: 1 },
  cloud: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
});
