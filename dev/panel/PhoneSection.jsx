import { Action, Section, Toggle } from './controls';

const MINUTE_MS = 60_000;
const CLOCK_STEPS_MS = {
  '−1 h': -60 * MINUTE_MS,
  '+30 s': MINUTE_MS / 2,
  '+5 min': 5 * MINUTE_MS,
  '+30 min': 30 * MINUTE_MS,
  '+1 day': 24 * 60 * MINUTE_MS,
};

export function PhoneSection({ device }) {
  const { clock, appState, network } = device.platform;

  return (
    <Section title="Phone">
      <p>{new Date(clock.now()).toLocaleString()}</p>
      {Object.entries(CLOCK_STEPS_MS).map(([label, stepMs]) => (
        <Action key={label} label={label} onRun={() => clock.advance(stepMs)} />
      ))}
      {device.isRunning ? (
        <Action label="Kill app" onRun={device.kill} />
      ) : (
        <Action label="Launch app" onRun={device.launch} />
      )}
      <Toggle
        label="In background"
        isOn={appState.getState() === 'background'}
        onChange={isOn => appState.setState(isOn ? 'background' : 'active')}
      />
      <Toggle
        label="Offline"
        isOn={!network.isOnline()}
        onChange={isOffline => network.setOnline(!isOffline)}
      />
    </Section>
  );
}
