import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { type Color, COLORS } from '../../constants/theme';
import { useWording } from '../../context/LocaleContext';

export interface IconProps {
  glyph: LucideIcon;
  size?: number;
  color?: Color;
  filled?: boolean;
  /** It points along the line of reading, so it flips in Arabic. */
  directional?: boolean;
}

export const Icon = memo<IconProps>(
  ({ glyph: Glyph, size = 20, color = 'text', filled, directional }) => {
    const { isRTL } = useWording();
    return (
      <View aria-hidden style={directional && isRTL ? styles.flipped : null}>
        <Glyph
          size={size}
          color={COLORS[color]}
          fill={filled ? COLORS[color] : 'none'}
        />
      </View>
    );
  },
);

const styles = StyleSheet.create({ flipped: { transform: [{ scaleX: -1 }] } });
