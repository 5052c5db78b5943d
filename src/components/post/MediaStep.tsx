import CameraIcon from 'lucide-react-native/icons/camera';
import ImagePlusIcon from 'lucide-react-native/icons/image-plus';
import VideoIcon from 'lucide-react-native/icons/video';
import WifiOffIcon from 'lucide-react-native/icons/wifi-off';
import type { FC } from 'react';
import { StyleSheet } from 'react-native';
import { checkAttrs } from '../../../domain/listing/checkAttrs';
import { MEDIA_LIMITS } from '../../../domain/media/media';
import { CENTRED, COLORS, RADIUS } from '../../constants/theme';
import { useEnvironment } from '../../context/EnvironmentContext';
import { useWording } from '../../context/LocaleContext';
import { useOnline } from '../../hooks/data/useOnline';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { ErrorLine } from '../common/ErrorLine';
import { Icon } from '../common/Icon';
import { Panel, Row } from '../common/layout';
import { Text } from '../common/Text';
import { ToggleRow } from '../common/ToggleRow';
import { Touchable } from '../common/Touchable';
import { Cover } from '../listing/Cover';
import type { StepProps } from './CategoryStep';
import { MediaTile, TILE } from './MediaTile';

export const MediaStep: FC<StepProps> = ({
  wizard: { draft, change, errorOf, uploads },
}) => {
  const { mediaStore } = useEnvironment().device;
  const { t } = useWording();
  const online = useOnline();
  const hasRoom = uploads.roomFor('image') > 0;

  return (
    <>
      {draft.category === 'number' ? (
        <Panel>
          <Cover
            card={{
              category: 'number',
              attrs: checkAttrs('number', draft.attrs, Date.now()).attrs,
              coverUrl: null,
            }}
            style={styles.drawn}
          />
          <ToggleRow
            label={t('post.media.useDrawn')}
            value={draft.drawnCover}
            onChange={drawnCover => change({ drawnCover })}
          />
        </Panel>
      ) : null}
      <Text color="muted">{t('post.media.limits', MEDIA_LIMITS)}</Text>
      <ErrorLine text={errorOf('media')} />
      <Row wrap>
        {draft.media.map((item, index) => (
          <MediaTile
            key={item.id}
            item={item}
            position={index + 1}
            uploads={uploads}
          />
        ))}
        {mediaStore && hasRoom ? (
          <Touchable
            onPress={() => uploads.add('image', 'library')}
            style={styles.add}
          >
            <Icon glyph={ImagePlusIcon} size={26} color="action" />
            <Text type="label" color="action" centred>
              {t('post.media.addPhotos')}
            </Text>
          </Touchable>
        ) : null}
      </Row>
      {mediaStore ? (
        <Row>
          <Button
            grow
            small
            look="secondary"
            icon={CameraIcon}
            label={t('post.media.takePhoto')}
            disabled={!hasRoom}
            onPress={() => uploads.add('image', 'camera')}
          />
          <Button
            grow
            small
            look="secondary"
            icon={VideoIcon}
            label={t('post.media.addVideo')}
            disabled={uploads.roomFor('video') <= 0}
            onPress={() => uploads.add('video', 'library')}
          />
        </Row>
      ) : (
        <Banner tone="caution" body={t('errors.no-provider')} />
      )}
      {online ? null : (
        <Banner
          tone="caution"
          icon={WifiOffIcon}
          body={t('post.offlineDraft')}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  drawn: { height: 130, borderRadius: RADIUS.field },
  add: {
    ...TILE,
    ...CENTRED,
    gap: 6,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: COLORS.action,
  },
});
