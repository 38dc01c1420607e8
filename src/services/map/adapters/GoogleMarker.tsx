import { memo, useEffect, useState, type ReactElement } from 'react';
import { Marker } from 'react-native-maps';
import type { MapMarker } from '../TileMap';
import { toLatLng } from './latLng';

/** A tracked marker is redrawn continuously, but one that is never tracked can stay blank. */
const TRACKING_DURATION_MS = 1000;
const HIDDEN_COORDINATE = { lat: 0, lon: 0 };

interface GoogleMarkerProps {
  /** Undefined hides the marker. */
  marker: MapMarker | undefined;
  zIndex: number;
}

export default memo(function GoogleMarker({ marker, zIndex }: GoogleMarkerProps): ReactElement {
  const sprite = marker?.sprite;
  const [drawnSprite, setDrawnSprite] = useState<ReactElement>();

  useEffect(() => {
    const timer = setTimeout(() => setDrawnSprite(sprite), TRACKING_DURATION_MS);
    return () => clearTimeout(timer);
  }, [sprite]);

  return (
    <Marker
      coordinate={toLatLng(marker?.coordinate ?? HIDDEN_COORDINATE)}
      anchor={marker?.anchor}
      opacity={marker ? 1 : 0}
      zIndex={zIndex}
      tracksViewChanges={sprite !== drawnSprite}
    >
      {sprite}
    </Marker>
  );
});
