import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useKeyboardInset } from '../../hooks/useKeyboardInset';
import { useLayoutHeight } from '../../hooks/useLayoutHeight';
import { useToastClearance } from '../../hooks/useToastClearance';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { Scrim } from './Scrim';

export const SLIDE_DURATION_MS = 240;
const SLIDE = { duration: SLIDE_DURATION_MS, easing: Easing.out(Easing.cubic) };
const CLOSE_DRAG_DISTANCE = 90;
const KEYBOARD_GAP = 8;
const TOAST_ROOM = 76;

export function SheetPanel({
  isVisible,
  onClose,
  title,
  headerAction,
  footer,
  isScrollable = true,
  children,
}) {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const { top } = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const keyboardInset = useKeyboardInset();
  const offsetY = useSharedValue(height);
  const [panelHeight, onPanelLayout] = useLayoutHeight();
  const hasRoomForToast = height - top - panelHeight >= TOAST_ROOM;
  useToastClearance(isVisible && hasRoomForToast ? panelHeight : 0);

  useEffect(() => {
    offsetY.set(withTiming(isVisible ? 0 : height, SLIDE));
  }, [height, isVisible, offsetY]);

  const closeSheet = () => onClose();
  const dragGesture = usePanGesture({
    activeOffsetY: 8,
    onUpdate: event => {
      offsetY.set(Math.max(0, event.translationY));
    },
    onDeactivate: event => {
      offsetY.set(withTiming(0, SLIDE));
      if (event.translationY > CLOSE_DRAG_DISTANCE) {
        scheduleOnRN(closeSheet);
      }
    },
  });

  const scrimStyle = useAnimatedStyle(() => ({
    opacity: 1 - offsetY.get() / height,
  }));
  const panelStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: offsetY.get() }],
  }));

  return (
    <View className="flex-1">
      <Animated.View style={[StyleSheet.absoluteFill, scrimStyle]}>
        <Scrim onPress={closeSheet} />
      </Animated.View>
      <View
        className="grow"
        style={{ height: top + 12, pointerEvents: 'none' }}
      />
      <Animated.View style={[{ flexShrink: 1 }, panelStyle]}>
        <View
          role="dialog"
          aria-label={title}
          onLayout={onPanelLayout}
          onAccessibilityEscape={closeSheet}
          className="-mx-px shrink rounded-t-sheet border border-b-0 border-border bg-background"
          style={{
            paddingBottom: Math.max(bottomInset, keyboardInset + KEYBOARD_GAP),
          }}
        >
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false} className="px-5 pb-1 pt-2">
              <View className="h-1 w-10 self-center rounded-pill bg-border" />
              <View className="mt-2 min-h-11 flex-row items-center gap-3">
                <AppText role="heading" variant="title" className="flex-1">
                  {title}
                </AppText>
                {headerAction ?? (
                  <IconButton
                    icon={faXmark}
                    iconSize={16}
                    variant="muted"
                    label={t('common.close')}
                    onPress={closeSheet}
                  />
                )}
              </View>
            </View>
          </GestureDetector>
          {isScrollable ? (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              tabIndex={0}
              style={{ flexGrow: 0 }}
              contentContainerClassName="gap-3 px-5 pb-3 pt-2"
            >
              {children}
            </ScrollView>
          ) : (
            children
          )}
          {footer ? <View className="gap-1 px-5 pt-1">{footer}</View> : null}
        </View>
      </Animated.View>
    </View>
  );
}
