import FastImage from '@d11/react-native-fast-image';
import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PictureProps } from '../device';

export const Picture: FC<PictureProps> = ({
  uri,
  fit = 'cover',
  label,
  style,
}) => (
  <View
    role="img"
    accessible={Boolean(label)}
    aria-label={label}
    aria-hidden={!label}
    style={[styles.frame, style]}
  >
    <FastImage
      source={{ uri }}
      resizeMode={fit}
      style={StyleSheet.absoluteFill}
    />
  </View>
);

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
});
