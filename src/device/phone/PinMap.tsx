import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, {
  Marker,
  PROVIDER_GOOGLE,
  type LatLng,
} from 'react-native-maps';
import type { Coordinates } from '../../../domain/catalog/emirates';
import type { PinMapProps } from '../device';
import { DARK_MAP_STYLE } from './darkMapStyle';

const NEIGHBOURHOOD = { latitudeDelta: 0.03, longitudeDelta: 0.03 };

interface PointEvent {
  nativeEvent: { coordinate: LatLng };
}

const toLatLng = ({ lat, lng }: Coordinates): LatLng => ({
  latitude: lat,
  longitude: lng,
});

export const PinMap: FC<PinMapProps> = ({
  centre,
  pin,
  label,
  onPin,
  style,
}) => {
  const still = !onPin;
  const placePin = ({ nativeEvent: { coordinate } }: PointEvent): void =>
    onPin?.({ lat: coordinate.latitude, lng: coordinate.longitude });

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.frame, still && styles.still, style]}
    >
      <MapView
        // Android reads liteMode only when it creates the map.
        key={still ? 'still' : 'interactive'}
        provider={PROVIDER_GOOGLE}
        liteMode={still}
        customMapStyle={DARK_MAP_STYLE}
        region={{ ...toLatLng(centre), ...NEIGHBOURHOOD }}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        onPress={placePin}
        // A tap on a place's name fires this instead of onPress.
        onPoiClick={placePin}
        style={StyleSheet.absoluteFill}
      >
        {pin ? (
          <Marker
            coordinate={toLatLng(pin)}
            draggable={!still}
            onDragEnd={placePin}
          />
        ) : null}
      </MapView>
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  still: { pointerEvents: 'none' },
});
