import FastImage from '@d11/react-native-fast-image';
import type { FC } from 'react';
import { Image, Platform, StyleSheet, View } from 'react-native';
import type { PictureProps } from '../device';

const Pixels: FC<PictureProps> = ({ uri, fit = 'cover', confidential }) => {
  const layout = { resizeMode: fit, style: StyleSheet.absoluteFill };
  if (!confidential) {
    return <FastImage source={{ uri }} {...layout} />;
  }
  // Whatever they are told, FastImage writes to disk on iOS, and Image on Android.
  return Platform.OS === 'ios' ? (
    <Image source={{ uri, cache: 'reload' }} {...layout} />
  ) : (
    <FastImage source={{ uri, cache: 'web' }} {...layout} />
  );
};

export const Picture: FC<PictureProps> = ({ label, style, ...pixels }) => (
  <View
    role="img"
    accessible={Boolean(label)}
    aria-label={label}
    aria-hidden={!label}
    style={[styles.frame, style]}
  >
    <Pixels {...pixels} />
  </View>
);

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
});
