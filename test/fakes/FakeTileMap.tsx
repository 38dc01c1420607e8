import { View } from 'react-native';
import type { TileMapProps } from '../../src/services/map/TileMap';

export const TILE_MAP_TEST_ID = 'tile-map';

/** Exposes its props on a view. Its tiles load only on `fireEvent(view, 'load')`. */
export default function FakeTileMap(props: TileMapProps) {
  return <View testID={TILE_MAP_TEST_ID} {...props} />;
}
