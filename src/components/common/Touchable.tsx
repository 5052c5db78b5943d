import type { FC } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

export interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'onPress'
> {
  style?: StyleProp<ViewStyle>;
  onPress(): void;
}

export const Touchable: FC<TouchableProps> = ({ style, onPress, ...rest }) => (
  <Pressable
    role="button"
    {...rest}
    onPress={() => onPress()}
    style={({ pressed }) => [style, pressed && styles.pressed]}
  />
);

const styles = StyleSheet.create({ pressed: { opacity: 0.65 } });
