import { View } from 'react-native';
import { Icon } from './Icon';

const TONE_CLASSES = {
  primary: 'bg-primary-surface',
  info: 'bg-info-surface',
  pro: 'bg-pro-surface',
  danger: 'bg-danger-surface',
  favorite: 'bg-danger-surface',
};

export function IconTile({ icon, tone = 'primary', size = 32 }) {
  return (
    <View
      className={`items-center justify-center rounded-tile ${TONE_CLASSES[tone]}`}
      style={{ width: size, height: size }}
    >
      <Icon icon={icon} size={Math.round(size * 0.52)} color={tone} />
    </View>
  );
}
