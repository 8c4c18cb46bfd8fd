import { faHourglassHalf } from '@fortawesome/free-solid-svg-icons/faHourglassHalf';
import { faPalette } from '@fortawesome/free-solid-svg-icons/faPalette';
import { faVolumeHigh } from '@fortawesome/free-solid-svg-icons/faVolumeHigh';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { POMODORO_SETTING, SOUND_SETTING } from '../../../constants/focus';
import { useIslandTheme } from '../../../hooks/island/useIslandTheme';
import { useSetting } from '../../../hooks/useSetting';

export function IslandAndFocusGroup() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const theme = useIslandTheme();
  const [soundId] = useSetting(SOUND_SETTING);
  const [pomodoro] = useSetting(POMODORO_SETTING);

  return (
    <ListGroup title={t('settings.islandAndFocus')} className="mt-1">
      <ListRow
        icon={faPalette}
        tone="info"
        title={t('settings.themes')}
        value={t(`islandThemes.${theme.id}`)}
        onPress={() => navigation.navigate('Themes')}
      />
      <ListRow
        icon={faVolumeHigh}
        tone="info"
        title={t('settings.sounds')}
        value={t(`sounds.names.${soundId}`)}
        onPress={() => navigation.navigate('SoundSettings')}
      />
      <ListRow
        icon={faHourglassHalf}
        tone="info"
        title={t('settings.pomodoro')}
        value={t('settings.pomodoroSummary', { ...pomodoro })}
        onPress={() => navigation.navigate('PomodoroSettings')}
      />
    </ListGroup>
  );
}
