import './panel.css';
import { useState } from 'react';
import { createRoot } from 'react-dom/client';
import { Section, Toggle } from './controls';
import { DevicePreview } from './DevicePreview';

function Preview() {
  const [hasSecondDevice, setHasSecondDevice] = useState(false);

  return (
    <main>
      <DevicePreview name="first">
        <Section title="Devices">
          <Toggle
            label="Second device"
            isOn={hasSecondDevice}
            onChange={setHasSecondDevice}
          />
        </Section>
      </DevicePreview>
      {hasSecondDevice && <DevicePreview name="second" />}
    </main>
  );
}

createRoot(document.getElementById('root')).render(<Preview />);
