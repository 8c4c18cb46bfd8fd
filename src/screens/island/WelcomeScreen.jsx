import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AppIcon from '../../../assets/art/brand/app-icon.svg';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { IslandScene } from '../../components/island/IslandScene';
import { SHOWCASE_PLANTS } from '../../constants/garden';
import { WELCOME_SEEN_SETTING } from '../../constants/onboarding';
import { useIslandTheme } from '../../hooks/island/useIslandTheme';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { useSetting } from '../../hooks/useSetting';
import { ScenePanel } from './components/ScenePanel';

const SCENE_OFFSET_Y = -76;

export function WelcomeScreen({ navigation }) {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const isShort = useIsShortScreen();
  const { textColor } = useIslandTheme();
  const [, setHasSeenWelcome] = useSetting(WELCOME_SEEN_SETTING);

  function finishWelcome(routeNames) {
    setHasSeenWelcome(true);
    navigation.reset({
      index: routeNames.length - 1,
      routes: routeNames.map(name => ({ name })),
    });
  }

  return (
    <View className="flex-1" style={{ paddingTop: top + 8 }}>
      <IslandScene offsetY={SCENE_OFFSET_Y} plants={SHOWCASE_PLANTS} />
      <View className="mb-4 flex-row items-center justify-center gap-2.5">
        <View aria-hidden className="overflow-hidden rounded-tile">
          <AppIcon width={40} height={40} />
        </View>
        <AppText variant="display" style={{ color: textColor }}>
          {t('welcome.appName')}
        </AppText>
      </View>
      <ScenePanel>
        <AppText
          role="heading"
          variant={isShort ? 'title' : 'display'}
          className={`self-center text-center ${isShort ? '' : 'max-w-[230px]'}`}
          maxFontSizeMultiplier={1.4}
        >
          {t('welcome.title')}
        </AppText>
        <AppText
          color="textSecondary"
          className="mb-5 mt-2 max-w-[310px] self-center text-center"
        >
          {t('welcome.message')}
        </AppText>
        <Button
          label={t('welcome.start')}
          onPress={() => finishWelcome(['Tabs'])}
        />
        <Button
          label={t('welcome.signIn')}
          variant="text"
          size="medium"
          className="mt-1"
          onPress={() => finishWelcome(['Tabs', 'SignIn'])}
        />
      </ScenePanel>
    </View>
  );
}
