import type { PermissionStatus as LibraryStatus } from 'react-native-permissions';
import type { PermissionStatus } from '../device/types';

export function convertRequestResult(status: LibraryStatus): PermissionStatus {
  if (status === 'granted' || status === 'limited') {
    return 'granted';
  }
  return status === 'denied' ? 'denied' : 'blocked';
}

/** A check reports `denied` before the first prompt; on Android it never reports `blocked`. */
export function convertCheckResult(status: LibraryStatus): PermissionStatus {
  return status === 'denied' ? 'undetermined' : convertRequestResult(status);
}
