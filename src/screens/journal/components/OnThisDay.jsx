import { faClockRotateLeft } from '@fortawesome/free-solid-svg-icons/faClockRotateLeft';
import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { EntryCard } from '../../../components/journal/EntryCard';
import { PhotoImage } from '../../../components/journal/PhotoImage';
import { BottomSheet } from '../../../components/overlays/BottomSheet';
import { Touchable } from '../../../components/Touchable';
import { useOnThisDay } from '../../../hooks/journal/useOnThisDay';
import { getEntryTitle } from '../../../localization/getEntryTitle';

function Thumbnail({ photo }) {
  return photo ? (
    <PhotoImage photo={photo} className="h-11 w-11 rounded-thumbnail" />
  ) : (
    <View className="h-11 w-11 items-center justify-center rounded-thumbnail bg-surface">
      <Icon icon={faClockRotateLeft} size={20} color="info" />
    </View>
  );
}

/** A banner that opens the one entry from earlier years, or lists several. */
export function OnThisDay({ isHidden, onOpenEntry }) {
  const { t } = useTranslation();
  const { entries, dismissForToday } = useOnThisDay();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (isHidden || entries.length === 0) {
    return null;
  }

  const [firstEntry, ...otherEntries] = entries;
  const getAge = entry => t('onThisDay.yearsAgo', { count: entry.yearsAgo });
  const openBanner = () =>
    otherEntries.length > 0 ? setIsSheetOpen(true) : onOpenEntry(firstEntry);

  return (
    <View className="mx-5 mb-2 flex-row items-center rounded-card bg-info-surface pr-1">
      <Touchable
        className="flex-1 flex-row items-center gap-3 p-2 pr-0"
        onPress={openBanner}
      >
        <Thumbnail photo={firstEntry.photo} />
        <View className="flex-1">
          <AppText
            variant="caption"
            weight="semibold"
            color="info"
            maxFontSizeMultiplier={1.4}
          >
            {t('onThisDay.label', { age: getAge(firstEntry) })}
          </AppText>
          <View className="flex-row items-center gap-2">
            <AppText weight="semibold" numberOfLines={1} className="shrink">
              {getEntryTitle(firstEntry)}
            </AppText>
            {otherEntries.length > 0 && (
              <AppText
                variant="caption"
                weight="semibold"
                color="info"
                maxFontSizeMultiplier={1.4}
                className="shrink-0"
              >
                {t('onThisDay.otherCount', { count: otherEntries.length })}
              </AppText>
            )}
          </View>
        </View>
      </Touchable>
      <IconButton
        icon={faXmark}
        iconSize={15}
        color="info"
        label={t('onThisDay.dismiss')}
        onPress={() => dismissForToday()}
      />
      <BottomSheet
        isVisible={isSheetOpen}
        title={t('onThisDay.title')}
        onClose={() => setIsSheetOpen(false)}
      >
        {entries.map((entry, index) => (
          <View key={entry.id} className="gap-2">
            {entry.yearsAgo !== entries[index - 1]?.yearsAgo && (
              <AppText role="heading" variant="label" color="info">
                {getAge(entry)}
              </AppText>
            )}
            <EntryCard entry={entry} showsMonth onPress={onOpenEntry} />
          </View>
        ))}
      </BottomSheet>
    </View>
  );
}
