import LinearGradient from 'react-native-linear-gradient';

/**
 * A top-to-bottom gradient for use as a background. It takes no children: the
 * library mishandles nested gradients and modals.
 */
export function Gradient({ colors, locations, style }) {
  return (
    <LinearGradient
      colors={colors}
      locations={locations}
      style={style}
      pointerEvents="none"
    />
  );
}
