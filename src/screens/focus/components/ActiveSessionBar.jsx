import { faHourglassHalf } from '@fortawesome/free-solid-svg-icons/faHourglassHalf';
import { faMugHot } from '@fortawesome/free-solid-svg-icons/faMugHot';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { Touchable } from '../../../components/Touchable';
import { useTheme } from '../../../context/ThemeContext';
import {
  useActiveSession,
  useClockSec,
} from '../../../hooks/focus/useActiveSession';
import { formatClock } from '../../../localization/formatDuration';
import { getSessionStatus } from './describeSession';
import { usePauseControl } from './usePauseControl';

function TickingTime() {
  return (
    <AppText
      variant="heading"
      color="onPrimary"
      maxFontSizeMultiplier={1.4}
      style={{ fontVariant: ['tabular-nums'] }}
    >
      {formatClock(useClockSec())}
    </AppText>
  );
}

function SessionBar({ session }) {
  const { t } = useTranslation();
  const { elevation } = useTheme();
  const navigation = useNavigation();
  const pauseControl = usePauseControl(session);
  const status = getSessionStatus(t, session);

  return (
    <View
      className="mx-4 mb-7 flex-row items-center rounded-pill bg-primary pr-1.5"
      style={elevation.floating}
    >
      <Touchable
        accessibilityHint={t('focus.openSession')}
        className="min-h-12 flex-1 flex-row items-center gap-2.5 pl-4"
        onPress={() => navigation.navigate('FocusSession')}
      >
        <Icon
          icon={session.phase.type === 'work' ? faHourglassHalf : faMugHot}
          size={16}
          color="onPrimary"
        />
        <AppText
          variant="label"
          color="onPrimary"
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
          className="flex-1"
        >
          {session.label ? `${status} · ${session.label}` : status}
        </AppText>
        <TickingTime />
      </Touchable>
      <IconButton {...pauseControl} color="onPrimary" iconSize={18} />
    </View>
  );
}

/** Keeps the active session in view on every tab. */
export function ActiveSessionBar() {
  const session = useActiveSession();
  return session && <SessionBar session={session} />;
}
