import { useState, type ReactElement } from 'react';
import { createRoot } from 'react-dom/client';
import type { PreviewControls } from '../previewControls';
import { DeviceControls } from './DeviceControls';
import { EventLog } from './EventLog';
import { Inbox } from './Inbox';
import './panel.css';

function PreviewPage(): ReactElement {
  const [controls, setControls] = useState<PreviewControls>();
  return (
    <main>
      <iframe
        title="Sprechzeit"
        src="app.html"
        onLoad={event => setControls(event.currentTarget.contentWindow?.preview)}
      />
      {controls && (
        <aside>
          <h1>Simulated phone</h1>
          <DeviceControls device={controls.device} />
          <button onClick={() => controls.saveDemoPractices().finally(controls.loadSampleData)}>
            Add sample practices and diary records
          </button>
          <Inbox />
          <EventLog device={controls.device} />
        </aside>
      )}
    </main>
  );
}

createRoot(document.getElementById('root')!).render(<PreviewPage />);
