import { FocusSessionScreen } from '../../screens/focus/FocusSessionScreen';
import { PomodoroSettingsScreen } from '../../screens/focus/PomodoroSettingsScreen';
import { SessionCompleteScreen } from '../../screens/focus/SessionCompleteScreen';
import { SoundSettingsScreen } from '../../screens/focus/SoundSettingsScreen';
import { StatsScreen } from '../../screens/stats/StatsScreen';

export const FOCUS_ROUTES = [
  {
    name: 'FocusSession',
    getComponent: () => FocusSessionScreen,
    options: { animation: 'slide_from_bottom' },
  },
  {
    name: 'SessionComplete',
    getComponent: () => SessionCompleteScreen,
    options: { animation: 'fade' },
  },
  { name: 'Stats', getComponent: () => StatsScreen },
  { name: 'SoundSettings', getComponent: () => SoundSettingsScreen },
  { name: 'PomodoroSettings', getComponent: () => PomodoroSettingsScreen },
];
