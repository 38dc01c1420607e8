/** `unavailable` means that the phone lacks the capability that the permission guards. */
export type PermissionStatus = 'granted' | 'undetermined' | 'denied' | 'unavailable';
