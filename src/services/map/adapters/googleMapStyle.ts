import type { MapStyleElement } from 'react-native-maps';
import { COLORS } from '../../../theme/colors';

function showGeometry(featureType: string, color: string): MapStyleElement {
  return { featureType, elementType: 'geometry', stylers: [{ visibility: 'on' }, { color }] };
}

/** Hides every feature and label, then shows land, roads and water in the palette. */
export const GOOGLE_MAP_STYLE: MapStyleElement[] = [
  { stylers: [{ visibility: 'off' }] },
  showGeometry('landscape', COLORS.accentBackground),
  showGeometry('road', COLORS.background),
  showGeometry('water', COLORS.secondaryFill),
];
