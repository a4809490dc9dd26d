import moment from 'moment';
import { useSyncExternalStore, type ReactElement } from 'react';
import { POSITIONS, type DeviceSettings, type SimulatedDevice } from '../../device/SimulatedDevice';

const PERMISSIONS = {
  'Not asked': 'undetermined',
  Granted: 'granted',
  Denied: 'denied',
  Blocked: 'blocked',
} as const;

export function DeviceControls({ device }: { device: SimulatedDevice }): ReactElement {
  const settings = useSyncExternalStore(device.subscribe, () => device.settings);

  function renderSelect<Key extends keyof DeviceSettings>(
    label: string,
    key: Key,
    options: Record<string, DeviceSettings[Key]>,
  ): ReactElement {
    const names = Object.keys(options);
    return (
      <label>
        {label}
        <select
          value={names.find(
            name => JSON.stringify(options[name]) === JSON.stringify(settings[key]),
          )}
          onChange={event => device.updateSettings({ [key]: options[event.target.value] })}
        >
          {names.map(name => (
            <option key={name}>{name}</option>
          ))}
        </select>
      </label>
    );
  }

  return (
    <>
      <label>
        Clock
        <input
          type="datetime-local"
          value={moment(device.getNow()).format('YYYY-MM-DDTHH:mm')}
          onChange={event => event.target.value && device.setTime(event.target.value)}
        />
      </label>
      <button onClick={() => device.updateSettings({ clockOffsetMs: 0 })}>Use the real time</button>
      {renderSelect('Connection', 'isConnected', { Online: true, 'Airplane mode': false })}
      {renderSelect('Location', 'position', { ...POSITIONS, 'No signal': null })}
      {renderSelect('Location permission', 'locationPermission', PERMISSIONS)}
      {renderSelect('Notification permission', 'notificationPermission', PERMISSIONS)}
      {renderSelect('System prompts', 'promptAnswer', { Accept: 'accept', Decline: 'decline' })}
      {renderSelect('Screen lock', 'screenLock', { Set: 'set', None: 'none' })}
      {renderSelect('Diary storage', 'storageFault', {
        Working: 'none',
        Unreadable: 'read',
        Full: 'write',
      })}
    </>
  );
}
