import { format } from 'date-fns/format';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { AppText } from '../../../components/AppText';

/** A round postmark. */
export function DateStamp({ date, size, color }) {
  const getTextStyle = sizeRatio => ({
    color,
    fontSize: size * sizeRatio,
    lineHeight: size * sizeRatio * 1.25,
  });

  return (
    <View
      className="items-center justify-center"
      style={{ width: size, height: size, transform: [{ rotate: '10deg' }] }}
    >
      <Svg
        viewBox="0 0 68 68"
        width={size}
        height={size}
        style={StyleSheet.absoluteFill}
      >
        <Circle
          cx={34}
          cy={34}
          r={33}
          fill="none"
          stroke={color}
          strokeWidth={1.3}
        />
        <Circle
          cx={34}
          cy={34}
          r={29}
          fill="none"
          stroke={color}
          strokeDasharray="3 2"
        />
      </Svg>
      <AppText weight="bold" allowFontScaling={false} style={getTextStyle(0.2)}>
        {format(date, 'd MMM')}
      </AppText>
      <AppText
        weight="medium"
        allowFontScaling={false}
        style={getTextStyle(0.17)}
      >
        {format(date, 'yyyy')}
      </AppText>
    </View>
  );
}
