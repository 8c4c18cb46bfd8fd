import { faAnglesUp } from '@fortawesome/free-solid-svg-icons/faAnglesUp';
import { faArrowDown } from '@fortawesome/free-solid-svg-icons/faArrowDown';
import { faArrowUp } from '@fortawesome/free-solid-svg-icons/faArrowUp';
import { faCircleMinus } from '@fortawesome/free-solid-svg-icons/faCircleMinus';
import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { ActionSheet } from '../../../components/overlays/ActionSheet';
import { useOptimisticOrder } from '../../../hooks/favorites/useOptimisticOrder';
import { ReorderCard } from './ReorderCard';
import { ReorderRow } from './ReorderRow';
import { NO_INDEX, useListDrag } from './useListDrag';

const ROW_TEXT_HEIGHT = 38;
const ROW_SPACING = 42;

function DraggedRow({ description, drag: { rowTop, rowPitch } }) {
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: rowTop.get() }, { scale: 1.02 }],
  }));

  return (
    <Animated.View
      aria-hidden
      style={[
        {
          position: 'absolute',
          left: 0,
          right: 0,
          height: rowPitch,
          pointerEvents: 'none',
        },
        positionStyle,
      ]}
    >
      <ReorderCard description={description} />
    </Animated.View>
  );
}

/**
 * A virtualised list that is reordered by dragging a row's handle, or from the
 * menu that a tap on the row opens. `describeItem(item)` returns `{ title,
 * subtitle, thumbnail, removeLabel, onRemove, actions }`.
 */
export function ReorderList({ items, describeItem, saveMove, onEndReached }) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const rowPitch = Math.ceil(
    ROW_SPACING + ROW_TEXT_HEIGHT * Math.max(1, fontScale),
  );
  const { orderedItems, moveItem } = useOptimisticOrder(items, saveMove);
  const { drag, draggedIndex, listProps, onViewportLayout } = useListDrag({
    itemCount: orderedItems.length,
    rowPitch,
    onMove: moveItem,
  });
  const [menuIndex, setMenuIndex] = useState(NO_INDEX);
  const draggedItem = orderedItems[draggedIndex];
  const menuItem = orderedItems[menuIndex];
  const menuDescription = menuItem && describeItem(menuItem);

  const moveActions = [
    {
      name: 'moveToTop',
      icon: faAnglesUp,
      toIndex: 0,
      isOffered: menuIndex > 1,
    },
    {
      name: 'moveUp',
      icon: faArrowUp,
      toIndex: menuIndex - 1,
      isOffered: menuIndex > 0,
    },
    {
      name: 'moveDown',
      icon: faArrowDown,
      toIndex: menuIndex + 1,
      isOffered: menuIndex < orderedItems.length - 1,
    },
  ]
    .filter(({ isOffered }) => isOffered)
    .map(({ name, icon, toIndex }) => ({
      title: t(`reorder.${name}`),
      icon,
      onPress: () => moveItem(menuIndex, toIndex),
    }));

  return (
    <View className="flex-1" onLayout={onViewportLayout}>
      <FlashList
        {...listProps}
        data={orderedItems}
        keyExtractor={item => item.id}
        renderItem={({ item, index }) => (
          <ReorderRow
            index={index}
            drag={drag}
            description={describeItem(item)}
            onPress={() => setMenuIndex(index)}
          />
        )}
        onEndReached={onEndReached}
        onEndReachedThreshold={2}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingBottom: rowPitch }}
      />
      {draggedItem && (
        <DraggedRow description={describeItem(draggedItem)} drag={drag} />
      )}
      <ActionSheet
        isVisible={Boolean(menuItem)}
        onClose={() => setMenuIndex(NO_INDEX)}
        title={menuDescription?.title}
        actions={
          menuDescription
            ? [
                ...menuDescription.actions,
                ...moveActions,
                {
                  title: menuDescription.removeLabel,
                  icon: faCircleMinus,
                  tone: 'danger',
                  onPress: menuDescription.onRemove,
                },
              ]
            : []
        }
      />
    </View>
  );
}
