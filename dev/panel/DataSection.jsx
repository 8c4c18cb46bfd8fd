import { Action, Section, Toggle } from './controls';

export function DataSection({ device }) {
  const { disk } = device.platform;

  return (
    <Section title="Data">
      <Action label="Load sample journal" onRun={device.loadSampleJournal} />
      <Action
        label="Load 10,000 entries"
        onRun={() => device.loadGeneratedJournal(10_000)}
      />
      <Action label="Reset" onRun={device.reset} />
      <Toggle
        label="Disk full"
        isOn={disk.isFull}
        onChange={isFull => Object.assign(disk, { isFull })}
      />
    </Section>
  );
}
