import { faHeart as faHeartOutline } from '@fortawesome/free-regular-svg-icons/faHeart';
import { faHeart } from '@fortawesome/free-solid-svg-icons/faHeart';
import { useTranslation } from 'react-i18next';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

/** `color` is the outline's. It animates on press, never on a recycled row. */
export function HeartButton({
  isFavorite,
  onPress,
  size = 20,
  color = 'textMuted',
  label,
}) {
  const { t } = useTranslation();
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{ scale: scale.get() }],
  }));

  function handlePress() {
    scale.set(
      withSequence(
        withTiming(isFavorite ? 0.75 : 1.4, { duration: 110 }),
        withSpring(1, { duration: 280, dampingRatio: 0.5 }),
      ),
    );
    onPress();
  }

  return (
    <Touchable
      aria-label={label ?? t(isFavorite ? 'heart.remove' : 'heart.add')}
      className="h-11 w-11 items-center justify-center"
      onPress={handlePress}
    >
      <Animated.View style={scaleStyle}>
        <Icon
          icon={isFavorite ? faHeart : faHeartOutline}
          size={size}
          color={isFavorite ? 'favorite' : color}
        />
      </Animated.View>
    </Touchable>
  );
}
