import { StyleSheet } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

const STROKE_WIDTH = 8;

/** Fills its parent clockwise from the top. `progress` is 0 to 1. */
export function ProgressRing({ size, progress, color }) {
  const center = size / 2;
  const radius = (size - STROKE_WIDTH) / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = {
    cx: center,
    cy: center,
    r: radius,
    fill: 'none',
    stroke: color,
    strokeWidth: STROKE_WIDTH,
  };

  return (
    <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
      <Circle {...circle} strokeOpacity={0.22} />
      <Circle
        {...circle}
        strokeLinecap="round"
        strokeDasharray={[circumference, circumference]}
        strokeDashoffset={circumference * (1 - progress)}
        transform={`rotate(-90 ${center} ${center})`}
      />
    </Svg>
  );
}
