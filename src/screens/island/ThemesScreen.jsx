import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { IslandThumbnail } from '../../components/island/IslandThumbnail';
import { TileGrid } from '../../components/island/TileGrid';
import { ProBadge } from '../../components/ProBadge';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { SelectionMark } from '../../components/SelectionMark';
import { ISLAND_THEMES } from '../../constants/island';
import { useGarden } from '../../hooks/island/useGarden';
import { useIsland } from '../../hooks/island/useIsland';
import { useIslandTheme } from '../../hooks/island/useIslandTheme';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { useIsPro } from '../../hooks/useIsPro';

function ThemeCard({ theme, plants, isSelected, onPress }) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowScreen();

  return (
    <View
      className={`grow rounded-[24px] border-2 p-0.5 ${isSelected ? 'border-primary' : 'border-transparent'}`}
    >
      <Card
        role="radio"
        aria-checked={isSelected}
        className="grow"
        onPress={onPress}
      >
        <IslandThumbnail
          themeId={theme.id}
          plants={plants}
          className="rounded-t-card"
        />
        <View className="min-h-12 flex-row flex-wrap content-center items-center justify-between gap-1 px-3 py-2">
          <AppText weight="semibold" maxFontSizeMultiplier={1.4}>
            {t(`islandThemes.${theme.id}`)}
          </AppText>
          {isSelected && <SelectionMark isSelected />}
          {!isSelected && theme.isPro && (
            <View className={isNarrow ? 'absolute -top-8 right-2' : ''}>
              <ProBadge />
            </View>
          )}
        </View>
      </Card>
    </View>
  );
}

export function ThemesScreen({ navigation }) {
  const { t } = useTranslation();
  const isPro = useIsPro();
  const visibleTheme = useIslandTheme();
  const { selectedTheme, selectTheme } = useIsland();
  const { data: garden } = useGarden();

  function openTheme(theme) {
    if (theme.isPro && !isPro) {
      navigation.navigate('ThemePreview', { themeId: theme.id });
    } else {
      selectTheme(theme.id);
    }
  }

  return (
    <Screen>
      <ScreenHeader title={t('themePicker.title')} />
      <ScreenScrollView>
        {selectedTheme !== visibleTheme && (
          <Banner
            tone="pro"
            message={t('themePicker.lapsed', {
              themeName: t(`islandThemes.${selectedTheme.id}`),
            })}
            actionLabel={t('themePicker.seePro')}
            onAction={() => navigation.navigate('Paywall')}
          />
        )}
        <View className="-mx-1">
          <TileGrid
            role="radiogroup"
            aria-label={t('themePicker.title')}
            columnCount={2}
            gap={4}
          >
            {ISLAND_THEMES.map(theme => (
              <ThemeCard
                key={theme.id}
                theme={theme}
                plants={garden?.plants}
                isSelected={theme === visibleTheme}
                onPress={() => openTheme(theme)}
              />
            ))}
          </TileGrid>
        </View>
      </ScreenScrollView>
    </Screen>
  );
}
