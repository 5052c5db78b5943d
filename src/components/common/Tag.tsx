import type { LucideIcon } from 'lucide-react-native';
import type { FC } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { COLORS, RADIUS, TINTS, type Tone } from '../../constants/theme';
import { Icon } from './Icon';
import { Row } from './layout';
import { Text } from './Text';

export interface TagProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
  /** Filled with its colour, to stand on a photo. */
  solid?: boolean;
  style?: StyleProp<ViewStyle>;
}

export const Tag: FC<TagProps> = ({
  label,
  tone = 'muted',
  icon,
  solid,
  style,
}) => {
  const color = solid ? 'ink' : tone;
  return (
    <Row
      gap={4}
      style={[
        styles.tag,
        { backgroundColor: (solid ? COLORS : TINTS)[tone] },
        style,
      ]}
    >
      {icon ? <Icon glyph={icon} size={12} color={color} /> : null}
      <Text type="tag" color={color} style={styles.label}>
        {label}
      </Text>
    </Row>
  );
};

const styles = StyleSheet.create({
  tag: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    minHeight: 24,
    paddingHorizontal: 9,
    borderRadius: RADIUS.field,
  },
  label: { flexShrink: 1 },
});
