import { faArrowLeft } from '@fortawesome/free-solid-svg-icons/faArrowLeft';
import { faCrown } from '@fortawesome/free-solid-svg-icons/faCrown';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { IslandScene } from '../../components/island/IslandScene';
import { PlantSprite } from '../../components/island/PlantSprite';
import { ProBadge } from '../../components/ProBadge';
import { FINAL_STAGE, SPECIES } from '../../constants/garden';
import { useIsland } from '../../hooks/island/useIsland';
import { useIsPro } from '../../hooks/useIsPro';
import { ScenePanel } from './components/ScenePanel';

const SCENE_OFFSET_Y = -56;

/** The user's own island in a Pro theme. */
export function ThemePreviewScreen({ navigation, route }) {
  const { themeId } = route.params;
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const isPro = useIsPro();
  const { selectTheme } = useIsland();
  const themeName = t(`islandThemes.${themeId}`);
  const species = SPECIES.find(other => other.themeId === themeId);

  function applyTheme() {
    selectTheme(themeId);
    navigation.goBack();
  }

  return (
    <View className="flex-1" style={{ paddingTop: top + 4 }}>
      <IslandScene offsetY={SCENE_OFFSET_Y} themeId={themeId} />
      <IconButton
        icon={faArrowLeft}
        label={t('common.back')}
        variant="scrim"
        className="mb-4 ml-4"
        onPress={() => navigation.goBack()}
      />
      <ScenePanel>
        <View className="mb-5 flex-row items-center gap-3">
          <View className="flex-1 gap-1">
            <View className="flex-row flex-wrap items-center gap-2">
              <AppText role="heading" variant="title">
                {themeName}
              </AppText>
              <ProBadge />
            </View>
            <AppText color="textSecondary">
              {t(`themePicker.descriptions.${themeId}`)}{' '}
              {t('themePicker.includesSpecies', {
                plantName: t(`species.${species.id}.noun`),
              })}
            </AppText>
          </View>
          <PlantSprite speciesId={species.id} stage={FINAL_STAGE} height={84} />
        </View>
        {isPro ? (
          <Button
            label={t('themePicker.use', { themeName })}
            onPress={applyTheme}
          />
        ) : (
          <Button
            label={t('island.unlockWithPro')}
            icon={faCrown}
            onPress={() => navigation.navigate('Paywall')}
          />
        )}
      </ScenePanel>
    </View>
  );
}
