import type { FC } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { CENTRED, COLORS, RADIUS } from '../../constants/theme';
import { Text } from './Text';

export interface CountBadgeProps {
  count: number;
  style?: StyleProp<ViewStyle>;
}

const MOST = 9;

export const CountBadge: FC<CountBadgeProps> = ({ count, style }) =>
  count > 0 ? (
    <View style={[styles.badge, style]}>
      <Text type="tag" color="ink" own centred maxFontSizeMultiplier={1.2}>
        {count > MOST ? `${MOST}+` : String(count)}
      </Text>
    </View>
  ) : null;

const styles = StyleSheet.create({
  badge: {
    ...CENTRED,
    minWidth: 18,
    height: 18,
    paddingHorizontal: 4,
    borderRadius: RADIUS.round,
    backgroundColor: COLORS.action,
  },
});
