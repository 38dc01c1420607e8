import { useEffect, useState, type ReactElement } from 'react';
import { Marker } from 'react-native-maps';
import type { MapMarker } from '../TileMap';
import { toLatLng } from './latLng';

/** A tracked marker is redrawn continuously, but one that is never tracked can stay blank. */
const TRACKING_DURATION_MS = 1000;

interface GoogleMarkerProps {
  marker: MapMarker;
  zIndex: number;
}

export default function GoogleMarker({ marker, zIndex }: GoogleMarkerProps): ReactElement {
  const [isTracked, setIsTracked] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsTracked(false), TRACKING_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Marker
      coordinate={toLatLng(marker.coordinate)}
      anchor={marker.anchor}
      zIndex={zIndex}
      tracksViewChanges={isTracked}
    >
      {marker.sprite}
    </Marker>
  );
}
