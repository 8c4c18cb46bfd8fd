import { faUpRightAndDownLeftFromCenter } from '@fortawesome/free-solid-svg-icons/faUpRightAndDownLeftFromCenter';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ScreenScrollView } from '../../../components/ScreenScrollView';
import { useServices } from '../../../context/ServicesContext';
import { useTheme } from '../../../context/ThemeContext';
import { getSessionTitle } from './describeSession';
import { SessionClock } from './SessionClock';
import { SessionNotices } from './SessionNotices';
import { SoundPicker } from './SoundPicker';

/** The Focus tab while the running view is minimised. */
export function SessionOverview({ session, onOpen }) {
  const { t } = useTranslation();
  const { focus } = useServices();
  const { colors } = useTheme();
  const { height } = useWindowDimensions();

  return (
    <ScreenScrollView>
      <SessionNotices session={session} />
      <Card className="grow items-center justify-center gap-4 p-4">
        <AppText variant="title" className="text-center">
          {getSessionTitle(t, session)}
        </AppText>
        <SessionClock
          session={session}
          size={Math.min(240, height * 0.29)}
          color={colors.primary}
        />
        <Button
          label={t('focus.openSession')}
          icon={faUpRightAndDownLeftFromCenter}
          variant="tonal"
          onPress={onOpen}
        />
      </Card>
      <SoundPicker value={session.soundId} onChange={focus.setSound} />
    </ScreenScrollView>
  );
}
