import { faFolderPlus } from '@fortawesome/free-solid-svg-icons/faFolderPlus';
import { faHeart } from '@fortawesome/free-solid-svg-icons/faHeart';
import { faHeartCrack } from '@fortawesome/free-solid-svg-icons/faHeartCrack';
import { faTag } from '@fortawesome/free-solid-svg-icons/faTag';
import { faTrashCan } from '@fortawesome/free-solid-svg-icons/faTrashCan';
import { useNavigation } from '@react-navigation/native';
import xor from 'lodash/xor';
import { useLayoutEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { BottomFade } from '../../../components/BottomFade';
import { Button } from '../../../components/Button';
import { FloatingBar } from '../../../components/FloatingBar';
import { Icon } from '../../../components/Icon';
import { CollectionPickerSheet } from '../../../components/journal/CollectionPickerSheet';
import { TagPickerSheet } from '../../../components/journal/TagPickerSheet';
import { Touchable } from '../../../components/Touchable';
import { useTheme } from '../../../context/ThemeContext';
import { useBulkActions } from '../../../hooks/journal/useBulkActions';
import { useBackHandler } from '../../../hooks/useBackHandler';
import { useFloatingBarInset } from '../../../hooks/useBottomInset';

function BarButton({ label, icon, color = 'text', disabled, onPress }) {
  return (
    <Touchable
      className={`min-h-14 flex-1 items-center justify-center gap-1 ${disabled ? 'opacity-40' : ''}`}
      disabled={disabled}
      onPress={() => onPress()}
    >
      <Icon icon={icon} size={21} color={color} />
      <AppText
        variant="caption"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

/** Thousands of entries take seconds to change. */
function BusyCover() {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <View className="absolute inset-0 flex-row items-center justify-center gap-3 rounded-pill bg-surface">
      <ActivityIndicator aria-hidden color={colors.primary} />
      <AppText variant="label">{t('selection.busy')}</AppText>
    </View>
  );
}

function BulkTagSheet({ entryCount, onSubmit, ...sheetProps }) {
  const { t } = useTranslation();
  const [tagIds, setTagIds] = useState([]);

  return (
    <TagPickerSheet
      title={t('selection.tagTitle', { count: entryCount })}
      selectedTagIds={tagIds}
      onToggle={tag => setTagIds(current => xor(current, [tag.id]))}
      footer={
        <Button
          label={t('selection.addTags', { count: tagIds.length })}
          disabled={tagIds.length === 0}
          onPress={() => onSubmit(tagIds)}
        />
      }
      {...sheetProps}
    />
  );
}

/** The bulk actions. They take the tab bar's place while mounted. */
export function SelectionBar({ selection: { selectedIds, stopSelecting } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const paddingBottom = useFloatingBarInset();
  const actions = useBulkActions(selectedIds, stopSelecting);
  const [openSheetName, setOpenSheetName] = useState(null);
  const closeSheet = () => setOpenSheetName(null);
  const disabled = selectedIds.size === 0 || actions.isPending;

  useBackHandler(true, stopSelecting);
  useLayoutEffect(() => {
    navigation.setOptions({ tabBarStyle: { display: 'none' } });
    return () => navigation.setOptions({ tabBarStyle: undefined });
  }, [navigation]);

  return (
    <View className="absolute inset-x-0 bottom-0" style={{ paddingBottom }}>
      <BottomFade />
      <FloatingBar role="toolbar" aria-label={t('selection.actions')}>
        <BarButton
          label={t(
            actions.areAllFavorites
              ? 'selection.unfavorite'
              : 'selection.favorite',
          )}
          icon={actions.areAllFavorites ? faHeartCrack : faHeart}
          disabled={disabled}
          onPress={actions.toggleFavorites}
        />
        <BarButton
          label={t('selection.collection')}
          icon={faFolderPlus}
          disabled={disabled}
          onPress={() => setOpenSheetName('collection')}
        />
        <BarButton
          label={t('selection.tag')}
          icon={faTag}
          disabled={disabled}
          onPress={() => setOpenSheetName('tag')}
        />
        <BarButton
          label={t('common.delete')}
          icon={faTrashCan}
          color="danger"
          disabled={disabled}
          onPress={actions.deleteEntries}
        />
        {actions.isPending && <BusyCover />}
      </FloatingBar>
      <CollectionPickerSheet
        isVisible={openSheetName === 'collection'}
        selection={actions.selection}
        onAdded={stopSelecting}
        onClose={closeSheet}
      />
      <BulkTagSheet
        isVisible={openSheetName === 'tag'}
        entryCount={selectedIds.size}
        onSubmit={actions.addTags}
        onClose={closeSheet}
      />
    </View>
  );
}
