import { boundsAround } from '@flipwright/core/geo';
import Constants from 'expo-constants';
import { useEffect, useMemo, useRef, type ReactNode } from 'react';
import { Platform, Text, View } from 'react-native';
import MapView, { Circle, Marker } from 'react-native-maps';
import { radius, useTheme } from '../theme';
import type { PinMapProps } from './types';
import { METERS_PER_MILE, pinStyle } from './pin-style';

/** Google's map crashes the app when the build has no key. */
export const CAN_SHOW_MAP: boolean =
  Platform.OS !== 'android' || Constants.expoConfig?.extra?.hasAndroidMapsKey === true;

export function PinMap(props: PinMapProps): ReactNode {
  const {
    label,
    height,
    focus: { lat, lng, miles },
    pins,
    circle,
    selectedId,
    onSelect,
    onPressMap,
  } = props;
  const { colors } = useTheme();
  const map = useRef<MapView>(null);
  const region = useMemo(() => {
    const { north, south, east, west } = boundsAround({ lat, lng }, miles);
    return { latitude: lat, longitude: lng, latitudeDelta: north - south, longitudeDelta: east - west };
  }, [lat, lng, miles]);
  useEffect(() => map.current?.animateToRegion(region), [region]);
  if (!CAN_SHOW_MAP) return null;

  return (
    <MapView
      ref={map}
      aria-label={label}
      style={{ height }}
      initialRegion={region}
      toolbarEnabled={false}
      onPress={({ nativeEvent: { action, coordinate } }) =>
        action !== 'marker-press' && onPressMap?.({ lat: coordinate.latitude, lng: coordinate.longitude })
      }
    >
      {circle && (
        <Circle
          center={{ latitude: circle.lat, longitude: circle.lng }}
          radius={circle.miles * METERS_PER_MILE}
          strokeColor={colors.accent}
        />
      )}
      {pins.map((pin) => {
        const style = pinStyle(pin, pin.id === selectedId, colors);
        const shape = style.showsText
          ? { paddingHorizontal: 5, paddingVertical: 2, borderRadius: radius.control }
          : { width: 12, height: 12, borderRadius: 6 };
        return (
          // A marker is drawn once, so a new look needs a new key.
          <Marker
            key={`${pin.id} ${pin.text} ${style.layer} ${style.fill}`}
            accessibilityLabel={pin.label}
            coordinate={{ latitude: pin.lat, longitude: pin.lng }}
            anchor={{ x: 0.5, y: 0.5 }}
            zIndex={style.layer}
            onPress={() => onSelect?.(pin.id)}
          >
            <View style={[shape, { backgroundColor: style.fill, borderColor: style.border, borderWidth: 1 }]}>
              {style.showsText && (
                <Text style={{ color: style.text, fontSize: 12, fontWeight: '600' }}>{pin.text}</Text>
              )}
            </View>
          </Marker>
        );
      })}
    </MapView>
  );
}
