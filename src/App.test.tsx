import { render, screen, userEvent } from '@testing-library/react-native';
import { createTestDevice } from '../dev/testing/createTestDevice';
import { App } from './App';
import { createStoreLoader } from './shared/redux/store';

test('follows the language of the phone', async () => {
  const { services } = createTestDevice({ getPreferredLanguages: () => ['tr', 'de'] });

  render(<App services={services} loadStore={createStoreLoader(services)} />);

  expect(
    await screen.findByRole('tab', { name: 'Notfall' }, { timeout: 30_000 }),
  ).toBeOnTheScreen();
});

test('offers the emergency call when the store cannot be loaded', async () => {
  const { device, services } = createTestDevice();
  render(<App services={services} loadStore={() => Promise.reject(new Error('load failed'))} />);

  await userEvent.press(
    await screen.findByRole('button', { name: /Call 112/ }, { timeout: 30_000 }),
  );

  expect(device.events).toEqual([{ type: 'call', text: '112' }]);
});
