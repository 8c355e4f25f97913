import 'leaflet/dist/leaflet.css';
import * as Leaflet from 'leaflet';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton, radius, space, Text, useReducedMotion, useTheme } from '@/design';
import { t } from '@/locale';
import { type MapProps, spanOf } from './map-contract';

export interface TileMapProps extends MapProps {
  url: string;
  attribution: string;
}

/** The web's map. It follows the position, and leaves scrolling to the page. */
export function TileMap({ position, faded, height, url, attribution }: TileMapProps): ReactElement {
  const { colors, shadow } = useTheme();
  const still = useReducedMotion();
  const element = useRef<HTMLDivElement>(null);
  const first = useRef(position);
  const [map, setMap] = useState<Leaflet.Map>();
  const [tilesFailed, setTilesFailed] = useState(false);

  useEffect(() => {
    if (!element.current) return;
    const created = Leaflet.map(element.current, {
      attributionControl: false,
      zoomControl: false,
      fadeAnimation: false,
      keyboard: false,
      scrollWheelZoom: false,
      dragging: !Leaflet.Browser.mobile,
    });
    Leaflet.tileLayer(url, { referrerPolicy: 'origin' })
      .on('tileerror', () => setTilesFailed(true))
      .on('tileload', () => setTilesFailed(false))
      .addTo(created);
    const { latitude, longitude } = first.current;
    created.fitBounds(Leaflet.latLng(latitude, longitude).toBounds(spanOf(first.current)));
    setMap(created);
    return () => void created.remove();
  }, [url]);

  const { latitude, longitude, accuracyM } = position;
  const color = faded ? colors.inkMuted : colors.sos;
  useEffect(() => {
    if (!map) return;
    const point = Leaflet.latLng(latitude, longitude);
    const pin = Leaflet.layerGroup([
      Leaflet.circle(point, { radius: accuracyM ?? 0, color, weight: 1, fillOpacity: 0.15, interactive: false }),
      Leaflet.circleMarker(point, {
        radius: 10,
        color: colors.paper,
        fillColor: color,
        fillOpacity: 1,
        interactive: false,
      }),
    ]).addTo(map);
    map.panTo(point, { animate: !still });
    return () => void pin.remove();
  }, [map, latitude, longitude, accuracyM, color, colors.paper, still]);

  return (
    <View testID="sos-map">
      <div ref={element} role="img" aria-label={t('Map')} dir="ltr" style={{ height, zIndex: 0 }} />
      <View style={styles.zoom}>
        <IconButton
          icon="plus"
          variant="surface"
          style={{ boxShadow: shadow }}
          label={t('Zoom in')}
          onPress={() => map?.zoomIn()}
        />
        <IconButton
          icon="minus"
          variant="surface"
          style={{ boxShadow: shadow }}
          label={t('Zoom out')}
          onPress={() => map?.zoomOut()}
        />
      </View>
      <Text variant="caption" color="inkMuted" style={[styles.credit, { backgroundColor: colors.surface }]}>
        {tilesFailed ? t('The map could not be loaded') : attribution}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  zoom: { position: 'absolute', top: space.sm, end: space.sm, gap: space.sm },
  credit: {
    position: 'absolute',
    bottom: 0,
    end: 0,
    paddingHorizontal: space.sm,
    borderTopStartRadius: radius.field / 2,
  },
});
