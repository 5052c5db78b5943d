import LocateFixedIcon from 'lucide-react-native/icons/locate-fixed';
import { type FC, useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  type Emirate,
  EMIRATE_CENTRES,
  EMIRATE_NAMES,
  EMIRATES,
} from '../../../domain/catalog/emirates';
import { RADIUS } from '../../constants/theme';
import { useEnvironment } from '../../context/EnvironmentContext';
import { useWording } from '../../context/LocaleContext';
import type { DeviceRefusal } from '../../device/device';
import { useAction } from '../../hooks/data/useAction';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { FieldFrame } from '../common/FieldFrame';
import { OneOfField } from '../common/OneOfField';
import type { StepProps } from './CategoryStep';

export const LocationStep: FC<StepProps> = ({
  wizard: { draft, change, errorOf },
}) => {
  const { device } = useEnvironment();
  const { t, locale } = useWording();
  const pin =
    draft.lat === null || draft.lng === null
      ? null
      : { lat: draft.lat, lng: draft.lng };
  const [centre, setCentre] = useState(
    pin ?? EMIRATE_CENTRES[draft.emirate ?? 'dubai'],
  );
  const [refusal, setRefusal] = useState<DeviceRefusal | null>(null);

  const locate = useAction(() => device.locate(), {
    onDone: found => {
      setRefusal(typeof found === 'string' ? found : null);
      if (typeof found !== 'string') {
        change(found);
        setCentre(found);
      }
    },
  });
  const chooseEmirate = (emirate: Emirate): void => {
    change({ emirate });
    setCentre(EMIRATE_CENTRES[emirate]);
  };

  return (
    <>
      <OneOfField
        label={t('fields.labels.emirate')}
        values={EMIRATES}
        value={draft.emirate}
        labelOf={emirate => EMIRATE_NAMES[emirate][locale]}
        error={errorOf('emirate')}
        onChange={chooseEmirate}
      />
      <FieldFrame
        label={t('post.pin')}
        hint={t('post.pinHint')}
        error={errorOf('pin')}
      >
        <device.PinMap
          centre={centre}
          pin={pin}
          label={t('listing.map')}
          onPin={change}
          style={styles.map}
        />
      </FieldFrame>
      <Button
        look="secondary"
        icon={LocateFixedIcon}
        label={t('post.useLocation')}
        busy={locate.busy}
        onPress={locate.run}
      />
      {refusal ? (
        <Banner tone="caution" body={t(`post.location.${refusal}`)}>
          {refusal === 'denied' ? (
            <Button
              small
              look="secondary"
              label={t('common.openSettings')}
              onPress={device.openSettings}
            />
          ) : null}
        </Banner>
      ) : null}
    </>
  );
};

const styles = StyleSheet.create({
  map: { height: 260, borderRadius: RADIUS.row, overflow: 'hidden' },
});
