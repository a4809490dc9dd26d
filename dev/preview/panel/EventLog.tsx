import { useSyncExternalStore, type ReactElement, type ReactNode } from 'react';
import type { DeviceEvent, SimulatedDevice } from '../../device/SimulatedDevice';

function renderDetails(event: DeviceEvent, device: SimulatedDevice): ReactNode {
  if ('notification' in event) {
    const { notification } = event;
    return (
      <button onClick={() => device.openNotification(notification)}>
        {notification.title}: {notification.body}
      </button>
    );
  }
  if ('file' in event) {
    return (
      <a href={event.file.uri} download={event.file.name}>
        {event.file.name}
      </a>
    );
  }
  return 'text' in event && event.text;
}

export function EventLog({ device }: { device: SimulatedDevice }): ReactElement {
  const events = useSyncExternalStore(device.subscribe, () => device.events);
  return (
    <section>
      <h2>Calls, shares and notifications</h2>
      <ul>
        {events
          .map((event, index) => (
            <li key={index}>
              <b>{event.type}</b> {renderDetails(event, device)}
            </li>
          ))
          .reverse()}
      </ul>
    </section>
  );
}
