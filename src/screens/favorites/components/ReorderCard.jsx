import { faCircleMinus } from '@fortawesome/free-solid-svg-icons/faCircleMinus';
import { faGripLines } from '@fortawesome/free-solid-svg-icons/faGripLines';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { Touchable } from '../../../components/Touchable';
import { useTheme } from '../../../context/ThemeContext';
import { useHasLargeText } from '../../../hooks/useHasLargeText';
import { useIsNarrowScreen } from '../../../hooks/useIsNarrowScreen';

/** One row of a ReorderList. Without `gesture` it is the copy being dragged. */
export function ReorderCard({ description, gesture, onPress }) {
  const { colors, elevation } = useTheme();
  const isNarrow = useIsNarrowScreen();
  const hasLargeText = useHasLargeText();
  const { title, subtitle, thumbnail, removeLabel, onRemove } = description;
  const liftedStyle = [
    elevation.floating,
    { borderWidth: 2, borderColor: colors.primary },
  ];
  const handle = (
    <View
      testID="drag-handle"
      collapsable={false}
      className="w-14 items-center justify-center self-stretch"
    >
      <Icon icon={faGripLines} color={gesture ? 'textMuted' : 'primary'} />
    </View>
  );

  return (
    <Card
      className="mx-5 mb-2 flex-1 flex-row items-center"
      style={gesture ? undefined : liftedStyle}
    >
      <IconButton
        icon={faCircleMinus}
        label={removeLabel}
        color="textMuted"
        onPress={onRemove}
      />
      <Touchable
        className="flex-1 flex-row items-center gap-3 self-stretch"
        onPress={onPress}
      >
        {!hasLargeText && (
          <View
            aria-hidden
            className="h-[52px] w-[52px] items-center justify-center overflow-hidden rounded-thumbnail bg-surface-muted"
          >
            {thumbnail}
          </View>
        )}
        <View className="flex-1">
          <AppText
            variant={isNarrow ? 'body' : 'heading'}
            weight="semibold"
            numberOfLines={1}
          >
            {title}
          </AppText>
          <AppText variant="caption" color="textMuted" numberOfLines={1}>
            {subtitle}
          </AppText>
        </View>
      </Touchable>
      {gesture ? (
        <GestureDetector gesture={gesture}>{handle}</GestureDetector>
      ) : (
        handle
      )}
    </Card>
  );
}
