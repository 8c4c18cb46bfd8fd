import { Section, Toggle } from './controls';

const OPTION_LABELS = {
  isEnrolled: 'Biometrics enrolled',
  hasPasscode: 'Phone has a passcode',
  isRecognized: 'System prompt succeeds',
};

export function LockSection({ device }) {
  const { biometrics } = device.platform;

  return (
    <Section title="Lock">
      {Object.entries(OPTION_LABELS).map(([name, label]) => (
        <Toggle
          key={name}
          label={label}
          isOn={biometrics.getOptions()[name]}
          onChange={isOn => biometrics.setOptions({ [name]: isOn })}
        />
      ))}
    </Section>
  );
}
