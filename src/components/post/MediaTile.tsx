import ArrowLeftIcon from 'lucide-react-native/icons/arrow-left';
import PlayIcon from 'lucide-react-native/icons/play';
import RotateCwIcon from 'lucide-react-native/icons/rotate-cw';
import XIcon from 'lucide-react-native/icons/x';
import { type FC, useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DraftMedia } from '../../../domain/listing/draft';
import { COLORS, RADIUS } from '../../constants/theme';
import { useEnvironment } from '../../context/EnvironmentContext';
import { useWording } from '../../context/LocaleContext';
import type { Uploads } from '../../hooks/post/useUploads';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { Tag } from '../common/Tag';

/** Three fit across a usual phone. */
export const TILE = {
  width: 112,
  height: 112,
  borderRadius: RADIUS.row,
} as const;

export interface MediaTileProps {
  item: DraftMedia;
  position: number;
  uploads: Uploads;
}

const useThumbnail = ({ id, type, url }: DraftMedia): string | null => {
  const { files, videoThumbnail } = useEnvironment().device;
  const [thumbnail, setThumbnail] = useState<string | null>(null);
  const find = useEffectEvent(async () => {
    const uri = (await files.locate(id)) ?? url;
    setThumbnail(uri && type === 'video' ? await videoThumbnail(uri) : uri);
  });
  useEffect(() => {
    void find();
  }, [id]);
  return thumbnail;
};

export const MediaTile: FC<MediaTileProps> = ({ item, position, uploads }) => {
  const { Picture } = useEnvironment().device;
  const { t } = useWording();
  const thumbnail = useThumbnail(item);
  const progress = uploads.progress[item.id] ?? 0;
  const name =
    item.type === 'video'
      ? t('listing.video')
      : t('listing.photo', { number: position });

  return (
    <View testID="media-tile" style={styles.tile}>
      {thumbnail ? (
        <Picture uri={thumbnail} label={name} style={StyleSheet.absoluteFill} />
      ) : null}
      {item.type === 'video' && item.url ? (
        <Tag
          solid
          tone="action"
          icon={PlayIcon}
          label={name}
          style={styles.kind}
        />
      ) : null}
      {progress === 'failed' ? (
        <View style={styles.veil}>
          <Button
            small
            look="danger"
            icon={RotateCwIcon}
            label={t('common.retry')}
            onPress={() => uploads.retry(item.id)}
          />
        </View>
      ) : null}
      {!item.url && progress !== 'failed' ? (
        <View
          accessible
          role="progressbar"
          aria-label={t('post.media.uploading')}
          aria-valuenow={Math.round(progress * 100)}
          style={styles.veil}
        >
          <View
            style={[styles.bar, { width: `${Math.max(6, progress * 100)}%` }]}
          />
        </View>
      ) : null}
      {position > 1 ? (
        <IconButton
          glyph={ArrowLeftIcon}
          directional
          size={18}
          ground="scrim"
          label={t('post.media.moveUp', { name })}
          onPress={() => uploads.moveUp(item.id)}
        />
      ) : null}
      <IconButton
        glyph={XIcon}
        size={18}
        ground="scrim"
        label={t('common.removeNamed', { name })}
        onPress={() => uploads.remove(item)}
        style={styles.remove}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  tile: {
    ...TILE,
    padding: 2,
    overflow: 'hidden',
    backgroundColor: COLORS.raised,
  },
  kind: { position: 'absolute', bottom: 8, start: 8 },
  veil: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'flex-end',
    padding: 8,
    backgroundColor: COLORS.scrim,
  },
  bar: {
    height: 6,
    borderRadius: RADIUS.round,
    backgroundColor: COLORS.action,
  },
  remove: { position: 'absolute', top: 2, end: 2 },
});
