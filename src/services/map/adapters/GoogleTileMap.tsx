import { useState, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, { PROVIDER_GOOGLE, type Region } from 'react-native-maps';
import { COLORS } from '../../../theme/colors';
import { MARKER_IDS, type MapRegion, type TileMapProps } from '../TileMap';
import { GOOGLE_MAP_STYLE } from './googleMapStyle';
import GoogleMarker from './GoogleMarker';
import GooglePolylines from './GooglePolylines';
import { toLatLng } from './latLng';

/** The course is hollow because dash lengths are metres on iOS and pixels on Android. */
const COURSE_STROKES = [
  { strokeColor: COLORS.primaryFill, strokeWidth: 6, zIndex: 1 },
  { strokeColor: COLORS.background, strokeWidth: 3, zIndex: 2 },
];
const TRAIL_STROKES = [{ strokeColor: COLORS.primaryFill, strokeWidth: 5, zIndex: 3 }];
const FIRST_MARKER_Z_INDEX = 4;

function toRegion({ center, latSpanDeg, lonSpanDeg }: MapRegion): Region {
  return { ...toLatLng(center), latitudeDelta: latSpanDeg, longitudeDelta: lonSpanDeg };
}

/**
 * Mounting it without an API key crashes Android. Android also overwrites a child when another is
 * inserted before it, so the number of markers is constant and the growing trail comes last.
 */
export default function GoogleTileMap({
  region,
  trail,
  course,
  markers,
  mode,
  onLoad,
}: TileMapProps): ReactElement {
  // Android does not call onMapLoaded while the camera keeps moving.
  const [loadingRegion, setLoadingRegion] = useState<MapRegion | null>(region);
  const markerIds = mode === 'thumbnail' ? [] : MARKER_IDS;
  const isInteractive = mode === 'interactive';

  const handleMapLoaded = (): void => {
    setLoadingRegion(null);
    onLoad();
  };

  return (
    <View style={[StyleSheet.absoluteFill, !isInteractive && styles.passThrough]}>
      <MapView
        provider={PROVIDER_GOOGLE}
        region={toRegion(loadingRegion ?? region)}
        customMapStyle={GOOGLE_MAP_STYLE}
        userInterfaceStyle="light"
        // iOS also calls onMapLoaded after failed tiles, and then shows its background. The library
        // takes that colour from style, but only when loadingBackgroundColor is set.
        style={styles.map}
        loadingBackgroundColor={COLORS.accentBackground}
        liteMode={mode === 'thumbnail' && Platform.OS === 'android'}
        scrollEnabled={isInteractive}
        zoomEnabled={isInteractive}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        onMapLoaded={handleMapLoaded}
      >
        <GooglePolylines trail={course} strokes={COURSE_STROKES} />
        {markerIds.map((id, index) => (
          <GoogleMarker
            key={id}
            marker={markers.find((marker) => marker.id === id)}
            zIndex={FIRST_MARKER_Z_INDEX + index}
          />
        ))}
        <GooglePolylines trail={trail} strokes={TRAIL_STROKES} />
      </MapView>
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, backgroundColor: COLORS.accentBackground },
  passThrough: { pointerEvents: 'none' },
});
