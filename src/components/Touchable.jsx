import { Pressable } from 'react-native';

/** A button that dims while pressed. The base of every control. */
export function Touchable({ className = '', ...pressableProps }) {
  return (
    <Pressable
      role="button"
      className={`active:opacity-70 ${className}`}
      {...pressableProps}
    />
  );
}
