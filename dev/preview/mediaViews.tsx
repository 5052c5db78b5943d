import { type FC, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PictureProps, VideoPlayerProps } from '../../src/device/device';

const FILL = { position: 'absolute', width: '100%', height: '100%' } as const;

export const BrowserPicture: FC<PictureProps> = ({
  uri,
  fit = 'cover',
  label = '',
  style,
}) => (
  <View style={[styles.frame, style]}>
    <img
      key={uri}
      src={uri}
      alt={label}
      draggable={false}
      decoding="async"
      style={{ ...FILL, objectFit: fit }}
      onError={({ currentTarget }) => (currentTarget.hidden = true)}
    />
  </View>
);

export const BrowserVideo: FC<VideoPlayerProps> = ({
  uri,
  label,
  paused,
  style,
}) => {
  const video = useRef<HTMLVideoElement>(null);
  useEffect(() => {
    if (paused) {
      video.current?.pause();
    }
  }, [paused]);
  return (
    <View style={[styles.frame, style]}>
      <video
        ref={video}
        src={uri}
        aria-label={label}
        autoPlay={!paused}
        controls
        playsInline
        style={FILL}
      />
    </View>
  );
};

const styles = StyleSheet.create({ frame: { overflow: 'hidden' } });
