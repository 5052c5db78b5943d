import { memo, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

export interface FadeProps {
  color: string;
  /** How far down the colour begins, from 0 to 1. */
  from: number;
}

/** Covers its parent with a colour that grows towards the bottom. */
export const Fade = memo<FadeProps>(({ color, from }) => {
  const id = useId();
  return (
    <View aria-hidden style={styles.fade}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={id} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={from} stopColor={color} stopOpacity={0} />
            <Stop
              offset={(1 + from) / 2}
              stopColor={color}
              stopOpacity={0.72}
            />
            <Stop offset={1} stopColor={color} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${id})`} />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  fade: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
