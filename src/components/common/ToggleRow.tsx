import type { LucideIcon } from 'lucide-react-native';
import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';
import { COLORS, RADIUS, TOUCH } from '../../constants/theme';
import { Icon } from './Icon';
import { Column } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ToggleRowProps {
  label: string;
  hint?: string;
  icon?: LucideIcon;
  value: boolean;
  onChange(value: boolean): void;
}

/** The whole row is the switch, which makes it an easy target. */
export const ToggleRow: FC<ToggleRowProps> = ({
  label,
  hint,
  icon,
  value,
  onChange,
}) => (
  <Touchable
    role="switch"
    aria-checked={value}
    aria-label={label}
    accessibilityHint={hint}
    onPress={() => onChange(!value)}
    style={styles.row}
  >
    {icon ? <Icon glyph={icon} color="muted" /> : null}
    <Column grow>
      <Text>{label}</Text>
      {hint ? (
        <Text type="caption" color="muted">
          {hint}
        </Text>
      ) : null}
    </Column>
    <View style={[styles.track, value && styles.on]}>
      <View style={styles.thumb} />
    </View>
  </Touchable>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: TOUCH,
  },
  track: {
    flexDirection: 'row',
    width: 48,
    padding: 3,
    borderRadius: RADIUS.round,
    backgroundColor: COLORS.edge,
  },
  on: { justifyContent: 'flex-end', backgroundColor: COLORS.action },
  thumb: {
    width: 22,
    height: 22,
    borderRadius: RADIUS.round,
    backgroundColor: COLORS.text,
  },
});
