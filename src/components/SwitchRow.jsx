import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { ListRow } from './ListRow';

const THUMB_TRAVEL = 20;

/** A ListRow that is one switch, so the whole row is its touch area. */
export function SwitchRow({ isOn, onChange, ...rowProps }) {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 150 }) },
    ],
  }));

  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={
        <View
          className={`w-12 rounded-pill p-0.5 ${isOn ? 'bg-primary' : 'bg-text-muted/50'}`}
        >
          <Animated.View style={thumbStyle}>
            <View className="h-6 w-6 rounded-pill bg-white" />
          </Animated.View>
        </View>
      }
      {...rowProps}
    />
  );
}
