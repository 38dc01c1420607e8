import { Pedometer } from 'expo-sensors';
import { Linking } from 'react-native';
import type { PermissionStatus } from '../../../types/permission';

export async function getPermission(): Promise<PermissionStatus> {
  if (!(await Pedometer.isAvailableAsync())) return 'unavailable';
  return (await Pedometer.getPermissionsAsync()).status;
}

export async function requestPermission(): Promise<PermissionStatus> {
  const status = await getPermission();
  return status === 'undetermined' ? (await Pedometer.requestPermissionsAsync()).status : status;
}

export function openSettings(): Promise<void> {
  return Linking.openSettings();
}
