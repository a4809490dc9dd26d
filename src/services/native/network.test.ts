import NetInfo from '@react-native-community/netinfo';
import { createNetwork } from './network';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

const emitState = isConnected => NetInfo.addEventListener.mock.lastCall[0]({ isConnected });

test('turns off the reachability requests', () => {
  createNetwork();

  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

test('treats an unknown state as connected', () => {
  const network = createNetwork();

  emitState(null);

  expect(network.isConnected()).toBe(true);
});

test('notifies only when the connection changes', () => {
  const network = createNetwork();
  const states = [];
  network.subscribe(() => states.push(network.isConnected()));

  [true, false, false, true].forEach(emitState);

  expect(states).toEqual([false, true]);
});
