import IdCardIcon from 'lucide-react-native/icons/id-card';
import ScanFaceIcon from 'lucide-react-native/icons/scan-face';
import { type FC, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ensure } from '../../../domain/calls/errors';
import type { Grounds } from '../../../domain/moderation/verdict';
import {
  ID_IMAGE_DAYS,
  IDENTITY_PARTS,
  type IdentityPart,
} from '../../../domain/trust/identity';
import { CENTRED, RADIUS, SURFACE, TINTS } from '../../constants/theme';
import { useEnvironment } from '../../context/EnvironmentContext';
import { useWording } from '../../context/LocaleContext';
import type { LocalFile } from '../../device/device';
import { useAction } from '../../hooks/data/useAction';
import { usePicker } from '../../hooks/post/usePicker';
import { call } from '../../services/calls';
import { newId } from '../../utils/newId';
import { Button } from '../common/Button';
import { ChoiceCard } from '../common/ChoiceCard';
import { Failure } from '../common/ErrorLine';
import { Icon } from '../common/Icon';
import { Column } from '../common/layout';
import { Body, Footer } from '../common/Screen';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { GroundsBanner } from './Grounds';

export const IdentityForm: FC<{ grounds: Grounds | null }> = ({ grounds }) => {
  const { backend, device } = useEnvironment();
  const { t } = useWording();
  const pick = usePicker();
  const [consents, setConsents] = useState(false);
  const [photos, setPhotos] = useState<
    Partial<Record<IdentityPart, LocalFile>>
  >({});

  // Nothing leaves the phone before the user has consented and pressed the button.
  const submit = useAction(
    async () => {
      const upload = async (part: IdentityPart): Promise<string> => {
        const photo = photos[part];
        ensure(device.mediaStore && photo, 'no-provider');
        const stored = await device.mediaStore
          .upload({ ...photo, id: newId(), confidential: true }, () => {})
          .catch(() => null);
        ensure(stored, 'upload-failed');
        return stored.id;
      };
      const [front, back, selfie] = await Promise.all([
        upload('front'),
        upload('back'),
        upload('selfie'),
      ]);
      await call(backend, 'submitIdentity', {
        front,
        back,
        selfie,
        consents: true,
      });
    },
    { inline: true },
  );
  const take = async (part: IdentityPart): Promise<void> => {
    const [photo] = await pick({
      source: part === 'selfie' ? 'frontCamera' : 'camera',
      type: 'image',
      limit: 1,
    });
    setPhotos(taken => ({ ...taken, [part]: photo ?? taken[part] }));
  };

  return (
    <>
      <Body gap={12}>
        {grounds ? (
          <GroundsBanner title={t('identity.status.rejected')} {...grounds} />
        ) : null}
        <Text color="muted">{t('identity.intro')}</Text>
        {IDENTITY_PARTS.map(part => {
          const photo = photos[part];
          return (
            <Touchable
              key={part}
              onPress={() => take(part)}
              style={styles.slot}
            >
              <View style={styles.frame}>
                {photo ? (
                  <device.Picture
                    uri={photo.uri}
                    confidential
                    style={StyleSheet.absoluteFill}
                  />
                ) : (
                  <Icon
                    glyph={part === 'selfie' ? ScanFaceIcon : IdCardIcon}
                    size={30}
                    color="action"
                  />
                )}
              </View>
              <Column grow>
                <Text type="strong">{t(`identity.parts.${part}`)}</Text>
                <Text type="small" color={photo ? 'good' : 'action'}>
                  {t(photo ? 'identity.retake' : 'post.media.takePhoto')}
                </Text>
              </Column>
            </Touchable>
          );
        })}
        <ChoiceCard
          role="checkbox"
          label={t('identity.consent')}
          hint={t('identity.consentBody', { days: ID_IMAGE_DAYS })}
          selected={consents}
          onPress={() => setConsents(!consents)}
        />
      </Body>
      <Footer>
        <Failure error={submit.error} />
        <Button
          label={t('post.submit')}
          disabled={!consents || !IDENTITY_PARTS.every(part => photos[part])}
          busy={submit.busy}
          onPress={submit.run}
        />
      </Footer>
    </>
  );
};

const styles = StyleSheet.create({
  slot: {
    ...SURFACE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    padding: 10,
  },
  frame: {
    ...CENTRED,
    width: 110,
    height: 72,
    overflow: 'hidden',
    borderRadius: RADIUS.field,
    backgroundColor: TINTS.action,
  },
});
