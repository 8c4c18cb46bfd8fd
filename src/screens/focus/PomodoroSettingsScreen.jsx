import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { POMODORO_SETTING } from '../../constants/focus';
import { useSetting } from '../../hooks/useSetting';
import { PomodoroCard } from './components/PomodoroCard';

export function PomodoroSettingsScreen() {
  const { t } = useTranslation();
  const [pomodoro, setPomodoro] = useSetting(POMODORO_SETTING);
  const { defaultValue } = POMODORO_SETTING;
  const isDefault = Object.keys(defaultValue).every(
    field => pomodoro[field] === defaultValue[field],
  );

  return (
    <Screen>
      <ScreenHeader title={t('pomodoro.title')} />
      <ScreenScrollView>
        <PomodoroCard className="grow-0" />
        <AppText
          variant="label"
          weight="regular"
          color="textMuted"
          className="px-1"
        >
          {t('pomodoro.explanation')}
        </AppText>
        <Button
          label={t('pomodoro.reset')}
          variant="text"
          disabled={isDefault}
          onPress={() => setPomodoro(defaultValue)}
        />
      </ScreenScrollView>
    </Screen>
  );
}
