import { faChevronDown } from '@fortawesome/free-solid-svg-icons/faChevronDown';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { IslandScene } from '../../components/island/IslandScene';
import { Screen } from '../../components/Screen';
import { useActiveSession } from '../../hooks/focus/useActiveSession';
import { useIslandTheme } from '../../hooks/island/useIslandTheme';
import { useBottomInset } from '../../hooks/useBottomInset';
import { getSessionTitle } from './components/describeSession';
import { SessionClock } from './components/SessionClock';
import { SessionControls } from './components/SessionControls';
import { SessionNotices } from './components/SessionNotices';
import { SessionSoundButton } from './components/SessionSoundButton';

const SCENE_OFFSET_Y = 112;
const MAX_RING_SIZE = 232;
const RING_SHARE_OF_HEIGHT = 0.3;

/** The running view. FocusHost closes it when the session ends. */
export function FocusSessionScreen({ navigation }) {
  const { t } = useTranslation();
  const session = useActiveSession();
  const { textColor, barStyle } = useIslandTheme();
  const { top } = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const { height } = useWindowDimensions();

  return (
    <Screen isFullBleed>
      <IslandScene offsetY={SCENE_OFFSET_Y} />
      {session && (
        <View
          className="flex-1 px-5"
          style={{ paddingTop: top, paddingBottom: bottomInset }}
        >
          <View className="min-h-12 flex-row items-center gap-3">
            <IconButton
              icon={faChevronDown}
              iconSize={17}
              label={t('focus.minimize')}
              variant="scrim"
              onPress={() => navigation.goBack()}
            />
            <AppText
              role="heading"
              variant="heading"
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
              className="flex-1 text-center"
              style={{ color: textColor }}
            >
              {getSessionTitle(t, session)}
            </AppText>
            <SessionSoundButton soundId={session.soundId} />
          </View>
          <View className="flex-1 pt-3">
            <SessionClock
              session={session}
              size={Math.min(MAX_RING_SIZE, height * RING_SHARE_OF_HEIGHT)}
              color={textColor}
              className={
                barStyle === 'light-content' ? 'bg-scrim/20' : 'bg-white/25'
              }
            />
          </View>
          <View className="gap-3">
            <SessionNotices session={session} isDismissible />
            {!session.saveError && <SessionControls session={session} />}
          </View>
        </View>
      )}
    </Screen>
  );
}
