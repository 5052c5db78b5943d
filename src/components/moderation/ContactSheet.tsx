import type { FC } from 'react';
import { StyleSheet } from 'react-native';
import type { ListingBody } from '../../../domain/listing/listing';
import { useEnvironment } from '../../context/EnvironmentContext';
import { useWording } from '../../context/LocaleContext';
import { useGo } from '../../hooks/useGo';
import { Row } from '../common/layout';
import { Touchable } from '../common/Touchable';
import { Cover } from '../listing/Cover';

/** Every picture and video of a listing at once, so that none is approved unseen. */
export const ContactSheet: FC<{ body: ListingBody }> = ({ body }) => {
  const { Picture, VideoPlayer } = useEnvironment().device;
  const { t } = useWording();
  const go = useGo();
  const urls = body.media
    .filter(({ type }) => type === 'image')
    .map(({ url }) => url);
  return (
    <Row wrap gap={6}>
      {body.drawnCover ? (
        <Cover card={{ ...body, coverUrl: null }} style={styles.drawn} />
      ) : null}
      {urls.map((url, index) => (
        <Touchable
          key={url}
          aria-label={t('listing.photo', { number: index + 1 })}
          onPress={() => go.to('Photos', { urls, index })}
        >
          <Picture uri={url} style={styles.photo} />
        </Touchable>
      ))}
      {body.media
        .filter(({ type }) => type === 'video')
        .map(({ url }) => (
          <VideoPlayer
            key={url}
            uri={url}
            label={t('listing.video')}
            paused
            style={styles.video}
          />
        ))}
    </Row>
  );
};

const styles = StyleSheet.create({
  drawn: { width: '100%', height: 96, borderRadius: 8 },
  photo: { width: 96, height: 80, borderRadius: 8 },
  video: { width: '100%', height: 160, borderRadius: 8 },
});
