import { createTestDevice } from '../../../../dev/testing/createTestDevice';
import { exportBackup } from '../diary/backupThunks';
import { createStoreLoader } from '../store';
import { coverApp, uncoverApp, unlockApp, updateAppLockSettings } from './appLockThunks';
import { selectIsEmergencyCardHidden, selectLockStatus } from './selectors';

let device, services, fileContents, store;

async function restartApp() {
  store = await createStoreLoader(services)();
}

function leaveApp(durationSeconds) {
  store.dispatch(coverApp());
  device.updateSettings({ clockOffsetMs: device.settings.clockOffsetMs + durationSeconds * 1000 });
  store.dispatch(uncoverApp());
}

const getStatus = () => selectLockStatus(store.getState());

beforeEach(async () => {
  ({ device, services, fileContents } = createTestDevice());
  await restartApp();
});

describe('with the lock off', () => {
  test('the app stays unlocked after an hour in the background', () => {
    leaveApp(3600);

    expect(getStatus()).toBe('unlocked');
  });

  test('turning it on needs authentication', async () => {
    device.updateSettings({ promptAnswer: 'decline' });

    await store.dispatch(updateAppLockSettings({ isEnabled: true }));

    expect(store.getState().appLockSettings.isEnabled).toBe(false);
  });

  test('it stays off if the setting cannot be saved', async () => {
    jest.spyOn(console, 'error').mockImplementationOnce(() => {});
    jest.spyOn(services.appStorage, 'setItem').mockRejectedValueOnce(new Error('disk full'));
    jest.spyOn(services.appStorage, 'setMany').mockRejectedValueOnce(new Error('disk full'));

    const update = store.dispatch(updateAppLockSettings({ isEnabled: true }));

    await expect(update).rejects.toThrow('disk full');
    expect(store.getState().appLockSettings.isEnabled).toBe(false);
  });
});

describe('with the lock on', () => {
  beforeEach(() => store.dispatch(updateAppLockSettings({ isEnabled: true })));

  test('the app starts locked', async () => {
    await restartApp();

    expect(getStatus()).toBe('locked');
  });

  test('the app is covered as soon as it enters the background', () => {
    store.dispatch(coverApp());

    expect(getStatus()).toBe('covered');
  });

  test.each([
    [1, 50, 'unlocked'],
    [1, 60, 'locked'],
    [5, 290, 'unlocked'],
    [0, 0, 'locked'],
    [5, -3600, 'locked'],
  ])(
    'a timeout of %i min and %i s in the background leave it %s',
    async (minutes, seconds, status) => {
      await store.dispatch(updateAppLockSettings({ timeoutMinutes: minutes }));

      leaveApp(seconds);

      expect(getStatus()).toBe(status);
    },
  );

  test('a second in the background does not unlock a locked app', async () => {
    await restartApp();

    leaveApp(1);

    expect(getStatus()).toBe('locked');
  });

  test('a prompt that sends the app to the background does not lock it again', async () => {
    await store.dispatch(updateAppLockSettings({ timeoutMinutes: 0 }));
    await restartApp();
    services.authentication.authenticate = async () => {
      store.dispatch(coverApp());
      return true;
    };

    await store.dispatch(unlockApp());
    store.dispatch(uncoverApp());

    expect(getStatus()).toBe('unlocked');
  });

  test('a cancelled prompt leaves the app locked', async () => {
    await restartApp();
    device.updateSettings({ promptAnswer: 'decline' });

    await store.dispatch(unlockApp());

    expect(getStatus()).toBe('locked');
  });

  test('the app can be opened after the screen lock was removed', async () => {
    await restartApp();
    device.updateSettings({ screenLock: 'none', promptAnswer: 'decline' });

    await store.dispatch(unlockApp());

    expect(getStatus()).toBe('unlocked');
  });

  test('turning it off needs authentication', async () => {
    device.updateSettings({ promptAnswer: 'decline' });

    await store.dispatch(updateAppLockSettings({ isEnabled: false }));

    expect(store.getState().appLockSettings.isEnabled).toBe(true);
  });

  test.each([true, false])('a locked app shows the emergency card: %s', async isReadable => {
    await store.dispatch(updateAppLockSettings({ isEmergencyCardReadable: isReadable }));

    await restartApp();

    expect(selectIsEmergencyCardHidden(store.getState())).toBe(!isReadable);
  });

  test('the backup omits the lock settings', async () => {
    await store.dispatch(exportBackup('save'));

    expect([...fileContents.values()]).toEqual([expect.not.stringMatching(/appLock|timeoutMin/)]);
  });
});

test.each([
  ['fails', () => Promise.reject(new Error('I/O error'))],
  ['returns corrupt data', async () => '{"state":'],
])('the app starts locked if reading the settings %s', async (_, getItem) => {
  services.appStorage.getItem = getItem;

  await restartApp();

  expect(getStatus()).toBe('locked');
});
