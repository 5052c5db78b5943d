import { Zoomable } from '@likashefqet/react-native-image-zoom';
import { type FC, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Pager } from '../components/common/Pager';
import { Screen } from '../components/common/Screen';
import { useEnvironment } from '../context/EnvironmentContext';
import { useWording } from '../context/LocaleContext';
import type { ScreenProps } from '../navigation/routes';

export const PhotosScreen: FC<ScreenProps<'Photos'>> = ({
  route: { params },
}) => {
  const { Picture } = useEnvironment().device;
  const { t } = useWording();
  const [zoomed, setZoomed] = useState(false);
  return (
    <Screen header={t('listing.photos')}>
      <Pager
        testID="viewer"
        items={params.urls}
        initialIndex={params.index}
        locked={zoomed}
        style={styles.fill}
        renderItem={(url, { index }) => (
          <Zoomable
            isDoubleTapEnabled
            onPinchStart={() => setZoomed(true)}
            onDoubleTap={() => setZoomed(true)}
            onResetAnimationEnd={() => setZoomed(false)}
            style={styles.fill}
          >
            <Picture
              uri={url}
              fit="contain"
              label={t('listing.photo', { number: index + 1 })}
              style={styles.fill}
            />
          </Zoomable>
        )}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({ fill: { flex: 1 } });
