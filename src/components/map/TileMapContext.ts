import { createContext, type ComponentType } from 'react';
import type { TileMapProps } from '../../services/map/TileMap';

/** Null when the platform has no API key or the runner has switched map tiles off. */
export const TileMapContext = createContext<ComponentType<TileMapProps> | null>(null);
