import { useIsFocused } from '@react-navigation/native';
import PlayIcon from 'lucide-react-native/icons/play';
import { type FC, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ListingFacts } from '../../../domain/listing/listing';
import type { MediaItem } from '../../../domain/media/media';
import { CENTRED, COLORS, MARGIN } from '../../constants/theme';
import { useEnvironment } from '../../context/EnvironmentContext';
import { useWording } from '../../context/LocaleContext';
import { useGo } from '../../hooks/useGo';
import { Button } from '../common/Button';
import { Pager } from '../common/Pager';
import { Touchable } from '../common/Touchable';
import { Cover } from '../listing/Cover';

export interface GalleryProps {
  facts: ListingFacts;
  media: MediaItem[];
  drawnCover: boolean;
}

/** A video loads only once it is asked for, and stops when it is out of sight. */
const VideoPage: FC<{ url: string; poster?: string; current: boolean }> = ({
  url,
  poster,
  current,
}) => {
  const { Picture, VideoPlayer } = useEnvironment().device;
  const { t } = useWording();
  const focused = useIsFocused();
  const [started, setStarted] = useState(false);
  return started ? (
    <VideoPlayer
      uri={url}
      label={t('listing.video')}
      paused={!current || !focused}
      style={styles.page}
    />
  ) : (
    <View style={[styles.page, CENTRED]}>
      {poster ? <Picture uri={poster} style={styles.poster} /> : null}
      <Button
        icon={PlayIcon}
        label={t('listing.playVideo')}
        onPress={() => setStarted(true)}
      />
    </View>
  );
};

export const Gallery: FC<GalleryProps> = ({ facts, media, drawnCover }) => {
  const { Picture } = useEnvironment().device;
  const { t } = useWording();
  const go = useGo();
  const photos = media.filter(({ type }) => type === 'image');
  const urls = photos.map(({ url }) => url);
  const pages = [
    ...(drawnCover ? [null] : []),
    ...photos,
    ...media.filter(({ type }) => type === 'video'),
  ];

  return (
    <Pager
      testID="gallery"
      items={pages}
      style={[styles.gallery, facts.category === 'number' && styles.low]}
      renderItem={(item, { current, guard }) => {
        if (!item) {
          return (
            <Cover card={{ ...facts, coverUrl: null }} style={styles.page} />
          );
        }
        if (item.type === 'video') {
          return (
            <VideoPage url={item.url} poster={urls[0]} current={current} />
          );
        }
        const index = photos.indexOf(item);
        return (
          <Touchable
            aria-label={t('listing.photo', { number: index + 1 })}
            onPress={guard(() => go.to('Photos', { urls, index }))}
            style={styles.page}
          >
            <Picture uri={item.url} style={styles.page} />
          </Touchable>
        );
      }}
    />
  );
};

const styles = StyleSheet.create({
  gallery: {
    aspectRatio: 4 / 3,
    marginHorizontal: -MARGIN,
    backgroundColor: COLORS.card,
  },
  low: { aspectRatio: 16 / 9 },
  page: { flex: 1 },
  poster: { position: 'absolute', inset: 0, opacity: 0.4 },
});
