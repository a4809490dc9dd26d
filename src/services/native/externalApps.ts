import { Linking, Platform } from 'react-native';
import type { ExternalApps } from '../device/ExternalApps';

/** The "(0)" in "+49 (0) 30 1234" is not dialled. */
function getDialString(phoneNumber: string): string {
  return phoneNumber.replace(/^(\s*(?:\+|00)\d+\s*)\(0\)/, '$1').replace(/[^\d+]/g, '');
}

export const externalApps: ExternalApps = {
  callPhone: phoneNumber => Linking.openURL(`tel:${getDialString(phoneNumber)}`),

  openRoute(address) {
    const destination = encodeURIComponent(address);
    return Linking.openURL(
      Platform.OS === 'ios' ? `maps://?daddr=${destination}` : `geo:0,0?q=${destination}`,
    );
  },

  openUrl: url => Linking.openURL(url),
  openSystemSettings: () => Linking.openSettings(),
};
