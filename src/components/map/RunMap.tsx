import { createElement, useContext, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { COLORS } from '../../theme/colors';
import type { Coordinate, Trail } from '../../types/geo';
import MapLayerSwitch from './MapLayerSwitch';
import { createMarkers } from './mapMarkers';
import { computeMapRegion } from './mapRegion';
import PixelMarker from './PixelMarker';
import PixelTrail from './PixelTrail';
import { TileMapContext } from './TileMapContext';
import { fitMapViewport, type MapVariant } from './trailMetrics';

const EMPTY_TRAIL: Trail = [];
const LARGE_HEIGHT = 200;
const THUMBNAIL_SIZE = 96;

interface RunMapProps {
  /** trail and course are rasterized again whenever their identity changes. */
  trail?: Trail;
  /** Dotted below trail, or solid when trail is omitted. */
  course?: readonly Coordinate[];
  runner?: Coordinate | null;
  ghost?: Coordinate | null;
  /** A thumbnail has no markers and takes no touches. */
  variant?: MapVariant;
  /** The spoken summary. */
  accessibilityLabel: string;
  /** Replaces the variant's size. */
  style?: StyleProp<ViewStyle>;
}

/** A pixel trail, which the street map replaces once it has loaded. */
export default function RunMap({
  trail,
  course,
  runner,
  ghost,
  variant = 'large',
  accessibilityLabel,
  style,
}: RunMapProps): ReactElement {
  const tileMapComponent = useContext(TileMapContext);
  const [size, handleLayout] = useLayoutSize();
  const [isTileMapLoaded, setIsTileMapLoaded] = useState(false);
  const [isTrailSelected, setIsTrailSelected] = useState(false);

  const lines = useMemo(() => {
    const courseTrail = course ? [course] : EMPTY_TRAIL;
    return trail ? { trail, course: courseTrail } : { trail: courseTrail, course: EMPTY_TRAIL };
  }, [trail, course]);
  const start = course?.at(0) ?? trail?.at(0)?.at(0);
  const finish = course?.at(-1) ?? (runner ? null : trail?.at(-1)?.at(-1));
  const origin = start ?? runner;
  const viewport = useMemo(
    () =>
      size && origin
        ? fitMapViewport([[origin], ...lines.course, ...lines.trail], size, variant)
        : null,
    [origin, lines, size, variant],
  );

  const hasTileMap = tileMapComponent !== null && viewport !== null;
  // A tile map that mounts again has to load again.
  if (isTileMapLoaded && !hasTileMap) setIsTileMapLoaded(false);
  const isTileMapVisible = isTileMapLoaded && !isTrailSelected;
  const isLarge = variant === 'large';
  const markers = isLarge ? createMarkers({ start, finish, ghost, runner }) : [];
  // Panning a live map would move the runner out of view.
  const largeMode = runner ? 'fixed' : 'interactive';

  return (
    <View onLayout={handleLayout} style={[styles.map, style ?? styles[variant]]}>
      <View
        accessible
        role="img"
        accessibilityLabel={accessibilityLabel}
        style={StyleSheet.absoluteFill}
      >
        {hasTileMap &&
          createElement(tileMapComponent, {
            ...lines,
            region: computeMapRegion(viewport),
            markers,
            mode: isLarge ? largeMode : 'thumbnail',
            onLoad: () => setIsTileMapLoaded(true),
          })}
        {!isTileMapVisible && (
          <View testID="pixel-trail" style={[StyleSheet.absoluteFill, styles.map]}>
            {size && <PixelTrail {...lines} size={size} variant={variant} viewport={viewport} />}
            {viewport &&
              markers.map((marker) => (
                <PixelMarker key={marker.id} marker={marker} viewport={viewport} />
              ))}
          </View>
        )}
      </View>
      {isLarge && isTileMapLoaded && (
        <MapLayerSwitch
          isTileMapVisible={isTileMapVisible}
          onPress={() => setIsTrailSelected(!isTrailSelected)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { overflow: 'hidden', backgroundColor: COLORS.accentBackground },
  large: { height: LARGE_HEIGHT },
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE },
});
