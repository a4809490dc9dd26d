import { Platform } from 'react-native';
import {
  ACCESS_CONTROL,
  ACCESSIBLE,
  ERROR_CODE,
  getGenericPassword,
  isPasscodeAuthAvailable,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import { createId } from '../../shared/domain/createId';
import type { DeviceAuthentication } from '../device/DeviceAuthentication';

const REFUSAL_CODES: unknown[] = [
  ERROR_CODE.AUTH_CANCELED,
  ERROR_CODE.AUTH_ERROR,
  ERROR_CODE.BIOMETRIC_TIMEOUT,
  ERROR_CODE.BIOMETRIC_LOCKOUT,
  ERROR_CODE.BIOMETRIC_LOCKOUT_PERMANENT,
];

function isRefusal(error: unknown): boolean {
  return error instanceof Object && 'code' in error && REFUSAL_CODES.includes(error.code);
}

export const authentication: DeviceAuthentication = {
  // False before Android 11, where the library has no passcode fallback for failed biometrics.
  isAvailable: () => isPasscodeAuthAvailable(),

  // The library has no authentication call, so this writes and reads a protected item. Android
  // prompts on the write and iOS on the read.
  async authenticate({ title, cancelLabel }) {
    const options = {
      // A changed screen lock invalidates existing items, so each attempt has its own.
      service: `de.sprechzeit.app.lock.${createId()}`,
      accessControl:
        Platform.OS === 'ios'
          ? ACCESS_CONTROL.USER_PRESENCE
          : ACCESS_CONTROL.BIOMETRY_ANY_OR_DEVICE_PASSCODE,
      authenticationPrompt: { title, cancel: cancelLabel },
    };
    try {
      await setGenericPassword('lock', 'lock', {
        ...options,
        accessible: ACCESSIBLE.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
        // Without it Android may choose a cipher that needs no authentication.
        storage: STORAGE_TYPE.AES_GCM,
      });
      return (await getGenericPassword(options)) !== false;
    } catch (error) {
      if (isRefusal(error)) {
        return false;
      }
      throw error;
    } finally {
      await resetGenericPassword({ service: options.service });
    }
  },
};
