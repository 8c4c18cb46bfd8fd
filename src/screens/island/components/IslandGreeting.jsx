import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { format } from 'date-fns/format';
import { getHours } from 'date-fns/getHours';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { PromptSheet } from '../../../components/overlays/PromptSheet';
import { Touchable } from '../../../components/Touchable';
import { MAX_ISLAND_NAME_LENGTH } from '../../../constants/island';
import { getDayPeriod } from '../../../domain/island/dayPeriod';
import { getFeaturedPlant } from '../../../domain/island/garden';
import { getGrowthProgress, isFullyGrown } from '../../../domain/island/growth';
import { useCurrentHour } from '../../../hooks/island/useCurrentHour';
import { useIsland } from '../../../hooks/island/useIsland';
import { useIslandTheme } from '../../../hooks/island/useIslandTheme';
import { useIsScreenFocused } from '../../../hooks/useIsScreenFocused';

const NEARLY_GROWN_PROGRESS = 0.8;

function describeGarden(t, plants) {
  const plant = getFeaturedPlant(plants);
  if (!plant) {
    return t('island.status.empty');
  }
  if (isFullyGrown(plant)) {
    return t('island.status.allGrown');
  }
  const status =
    getGrowthProgress(plant) >= NEARLY_GROWN_PROGRESS
      ? 'nearlyGrown'
      : 'growing';
  return t(`island.status.${status}`, {
    plantName: t(`species.${plant.speciesId}.noun`),
  });
}

/** `isCompact` leaves only the greeting and the name, above a high horizon. */
export function IslandGreeting({ isCompact, plants }) {
  const { t } = useTranslation();
  const { textColor } = useIslandTheme();
  const { name, setName } = useIsland();
  const [isRenaming, setIsRenaming] = useState(false);
  // Returning to the tab renders again, which reads the current hour.
  useIsScreenFocused();
  const hourStart = useCurrentHour();
  const shownName = name || t('island.defaultName');
  const textProps = { style: { color: textColor }, maxFontSizeMultiplier: 1.3 };

  return (
    <View pointerEvents="box-none" className="flex-1 items-start">
      {!isCompact && (
        <AppText variant="label" {...textProps}>
          {format(hourStart, 'EEEE d MMMM')}
        </AppText>
      )}
      <AppText
        role="heading"
        variant={isCompact ? 'title' : 'display'}
        {...textProps}
      >
        {t(`island.greeting.${getDayPeriod(getHours(hourStart))}`)}
      </AppText>
      <Touchable
        aria-label={t('island.rename', { name: shownName })}
        hitSlop={{ top: 10, bottom: 10 }}
        className="min-h-6 max-w-full flex-row items-center gap-2"
        onPress={() => setIsRenaming(true)}
      >
        <AppText
          variant="heading"
          numberOfLines={1}
          className="shrink"
          {...textProps}
        >
          {shownName}
        </AppText>
        <Icon icon={faPen} size={12} color={textColor} />
      </Touchable>
      {plants && !isCompact && (
        <AppText variant="label" weight="regular" {...textProps}>
          {describeGarden(t, plants)}
        </AppText>
      )}
      <PromptSheet
        isVisible={isRenaming}
        title={t('island.renameTitle')}
        label={t('island.nameLabel')}
        placeholder={t('island.defaultName')}
        autoCapitalize="words"
        initialValue={name}
        characterLimit={MAX_ISLAND_NAME_LENGTH}
        allowsEmpty
        onSubmit={setName}
        onClose={() => setIsRenaming(false)}
      />
    </View>
  );
}
