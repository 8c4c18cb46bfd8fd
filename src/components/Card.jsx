import { View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { Touchable } from './Touchable';

/** A raised surface without padding. It is a button when it has `onPress`. */
export function Card({ className = '', style, ...props }) {
  const { elevation } = useTheme();
  const Container = props.onPress ? Touchable : View;

  return (
    <Container
      className={`rounded-card bg-surface ${className}`}
      style={[elevation.card, style]}
      {...props}
    />
  );
}
