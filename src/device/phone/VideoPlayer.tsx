import { useMemo, type FC } from 'react';
import Video from 'react-native-video';
import type { VideoPlayerProps } from '../device';

export const VideoPlayer: FC<VideoPlayerProps> = ({
  uri,
  label,
  paused,
  style,
}) => {
  const source = useMemo(() => ({ uri }), [uri]);

  return (
    <Video
      source={source}
      paused={paused}
      controls
      resizeMode="contain"
      ignoreSilentSwitch="ignore"
      accessibilityLabel={label}
      style={style}
    />
  );
};
