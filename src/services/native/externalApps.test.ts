import { Linking, Platform } from 'react-native';
import { externalApps } from './externalApps';

test.each([
  ['116 117', 'tel:116117'],
  ['(030) 12 34-56', 'tel:030123456'],
  ['+49 (0) 30 / 123456', 'tel:+4930123456'],
])('dials %s as %s', async (phoneNumber, expectedUrl) => {
  await externalApps.callPhone(phoneNumber);

  expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
});

test.each([
  ['ios', 'maps://?daddr=Stra%C3%9Fe%201%20%26%202'],
  ['android', 'geo:0,0?q=Stra%C3%9Fe%201%20%26%202'],
])('opens the maps app on %s with the encoded address', async (platform, expectedUrl) => {
  Platform.OS = platform;

  await externalApps.openRoute('Straße 1 & 2');

  expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
});
