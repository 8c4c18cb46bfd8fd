import { View } from 'react-native';

export function TagDot({ color, size = 8 }) {
  return (
    <View
      className="rounded-pill"
      style={{ width: size, height: size, backgroundColor: color }}
    />
  );
}
