import { Section, Toggle } from './controls';

// The picker and postcard saving share the photo library permission.
const STAND_IN_NAMES = {
  'Camera allowed': 'camera',
  'Photos allowed': 'imagePicker',
  'Notifications allowed': 'notifications',
};

export function PermissionSection({ device }) {
  return (
    <Section title="Permissions">
      {Object.entries(STAND_IN_NAMES).map(([label, name]) => {
        const standIn = device.platform[name];
        return (
          <Toggle
            key={name}
            label={label}
            isOn={standIn.getPermissionAnswer() === 'granted'}
            onChange={isOn =>
              standIn.setPermissionAnswer(isOn ? 'granted' : 'denied')
            }
          />
        );
      })}
    </Section>
  );
}
