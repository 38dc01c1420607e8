import type { LatLng } from 'react-native-maps';
import type { Coordinate } from '../../../types/geo';

export function toLatLng({ lat, lon }: Coordinate): LatLng {
  return { latitude: lat, longitude: lon };
}
