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
import type { MapVariant } from './trailMetrics';
import { useCourseArrows } from './useCourseArrows';
import { useMapViewport } from './useMapViewport';

const EMPTY_TRAIL: Trail = [];
const LARGE_HEIGHT = 200;
const THUMBNAIL_SIZE = 96;

interface RunMapProps {
  /** A line is rasterized again whenever its identity changes. */
  trail?: Trail;
  /** Dotted below trail, or solid when trail is omitted. Arrows show its direction. */
  course?: readonly Coordinate[];
  /** Dotted below trail, instead of a course. A map that has it is always a pixel trail. */
  leftOutTrail?: Trail;
  runner?: Coordinate | null;
  ghost?: Coordinate | null;
  /** Shows the ground around the runner, with the arrows just beyond progressM. */
  isFollowingRunner?: boolean;
  progressM?: number;
  /** A thumbnail has no markers and takes no touches. An inset is always a pixel trail. */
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
  leftOutTrail,
  runner,
  ghost,
  isFollowingRunner = false,
  progressM = 0,
  variant = 'large',
  accessibilityLabel,
  style,
}: RunMapProps): ReactElement {
  const tileMapComponent = useContext(TileMapContext);
  const [size, handleLayout] = useLayoutSize();
  const [isTileMapLoaded, setIsTileMapLoaded] = useState(false);
  const [isTileMapSelected, setIsTileMapSelected] = useState(true);

  const courseTrail = useMemo(() => (course ? [course] : EMPTY_TRAIL), [course]);
  const lines = trail
    ? { trail, course: leftOutTrail ?? courseTrail }
    : { trail: courseTrail, course: EMPTY_TRAIL };
  const viewport = useMapViewport({ ...lines, runner, isFollowingRunner }, size, variant);

  const isLarge = variant === 'large' || variant === 'live';
  const start = course?.at(0) ?? trail?.at(0)?.at(0);
  const finish = course?.at(-1) ?? (runner ? null : trail?.at(-1)?.at(-1));
  const arrows = useCourseArrows(
    isLarge ? course : undefined,
    isFollowingRunner ? progressM : null,
    viewport?.metersPerCell,
  );
  const ends = useMemo(() => createMarkers(variant, { start, finish }), [variant, start, finish]);
  const markers = [...arrows, ...ends, ...createMarkers(variant, { ghost, runner })];

  const allowsTiles = variant !== 'inset' && !leftOutTrail;
  const hasTileMap = allowsTiles && tileMapComponent !== null && viewport !== null;
  // A tile map that mounts again has to load again.
  if (isTileMapLoaded && !hasTileMap) setIsTileMapLoaded(false);
  const isTileMapVisible = isTileMapLoaded && isTileMapSelected;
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
                <PixelMarker
                  key={marker.id}
                  marker={marker}
                  viewport={viewport}
                  variant={variant}
                />
              ))}
          </View>
        )}
      </View>
      {isLarge && isTileMapLoaded && (
        <MapLayerSwitch
          isTileMapVisible={isTileMapVisible}
          isRaised={variant === 'live'}
          onTileMapVisibleChange={setIsTileMapSelected}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { overflow: 'hidden', backgroundColor: COLORS.accentBackground },
  large: { height: LARGE_HEIGHT },
  live: { flex: 1 },
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE },
  inset: { flex: 1 },
});
