import Constants from 'expo-constants';
import { type ReactElement, useEffect, useRef } from 'react';
import { Platform } from 'react-native';
import MapView, { Circle, Marker } from 'react-native-maps';
import { useTheme } from '@/design';
import { t } from '@/locale';
import { type MapProps, spanOf } from './map-contract';

const METRES_PER_DEGREE = 111_000;

// Without a Google Maps key, mounting the view crashes Android.
const usable = Platform.OS === 'ios' || Constants.expoConfig?.extra?.googleMaps === true;

export function PositionMap({ position, faded, height }: MapProps): ReactElement | null {
  const { colors, scheme } = useTheme();
  const map = useRef<MapView>(null);
  const { latitude, longitude, accuracyM } = position;
  useEffect(() => map.current?.animateCamera({ center: { latitude, longitude } }), [latitude, longitude]);
  if (!usable) return null;

  const color = faded ? colors.inkMuted : colors.sos;
  const degrees = Math.min(90, spanOf(position) / METRES_PER_DEGREE);
  return (
    <MapView
      ref={map}
      aria-label={t('Map')}
      style={{ height }}
      initialRegion={{ latitude, longitude, latitudeDelta: degrees, longitudeDelta: degrees }}
      userInterfaceStyle={scheme}
      scrollEnabled={false}
      toolbarEnabled={false}
    >
      {accuracyM !== null && <Circle center={{ latitude, longitude }} radius={accuracyM} strokeColor={color} />}
      <Marker key={color} coordinate={{ latitude, longitude }} pinColor={color} />
    </MapView>
  );
}
