import { View } from 'react-native';

/** A top-to-bottom gradient. Like the phone's, it takes no children. */
export function Gradient({ colors, locations, style }) {
  const stops = colors.map((color, index) =>
    locations ? `${color} ${locations[index] * 100}%` : color,
  );
  const backgroundImage = `linear-gradient(${stops.join(', ')})`;
  return <View style={[style, { backgroundImage, pointerEvents: 'none' }]} />;
}
