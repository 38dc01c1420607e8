import { memo, type ReactElement } from 'react';
import { Animated, StyleSheet } from 'react-native';
import { useFrameLoop } from '../../hooks/useStepAnimation';
import { SCENERY_TILES } from '../../sprites/scenery';
import Sprite from '../sprites/Sprite';
import { ROAD_HEIGHT } from './chaseLayout';

/** From far to near. bottom is in sprite pixels, and a layer moves by one of them per frame. */
const LAYERS = [
  { tile: SCENERY_TILES.clouds, bottom: 31, frameDurationMs: 600 },
  { tile: SCENERY_TILES.hills, bottom: ROAD_HEIGHT, frameDurationMs: 250 },
  { tile: SCENERY_TILES.trees, bottom: ROAD_HEIGHT, frameDurationMs: 67 },
  { tile: SCENERY_TILES.road, bottom: 0, frameDurationMs: 33 },
];

interface SceneryProps {
  columnCount: number;
  pixelSize: number;
  isMoving: boolean;
}

function SceneryLayer({
  tile,
  bottom,
  frameDurationMs,
  columnCount,
  pixelSize,
  isMoving,
}: SceneryProps & (typeof LAYERS)[number]): ReactElement {
  const tileWidth = tile[0].length;
  const frameIndex = useFrameLoop({ frameCount: tileWidth, frameDurationMs }, isMoving);
  const tileCount = Math.ceil(columnCount / tileWidth) + 1;
  const layout = {
    bottom: bottom * pixelSize,
    width: tileCount * tileWidth * pixelSize,
    transform: [{ translateX: Animated.multiply(frameIndex, -pixelSize) }],
  };
  return (
    <Animated.View style={[styles.layer, layout]}>
      {Array.from({ length: tileCount }, (_, index) => (
        <Sprite key={index} grid={tile} size={tile.length * pixelSize} />
      ))}
    </Animated.View>
  );
}

/** The background of the chase view, scrolling with parallax. */
export default memo(function Scenery(props: SceneryProps): ReactElement[] {
  return LAYERS.map((layer, index) => <SceneryLayer key={index} {...layer} {...props} />);
});

const styles = StyleSheet.create({
  layer: { position: 'absolute', left: 0, flexDirection: 'row' },
});
