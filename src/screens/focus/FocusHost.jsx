import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { UNSEEN_SESSION_SETTING } from '../../constants/focus';
import { useServices } from '../../context/ServicesContext';
import { SoundPlayer } from './components/SoundPlayer';

/**
 * Plays the sounds, and opens the screen that a session calls for. It waits
 * while another task, such as writing, is on top of the tabs.
 */
export function FocusHost() {
  const navigation = useNavigation();
  const { changes, focus, settings } = useServices();
  const reviewedSessionIdRef = useRef(null);

  useEffect(() => {
    function followSession() {
      const routeName = navigation.getRootState()?.routes.at(-1).name;
      const isOnSession = routeName === 'FocusSession';
      if (!isOnSession && routeName !== 'Tabs') {
        return;
      }
      const session = focus.getActiveSession();
      const sessionId = settings.get(UNSEEN_SESSION_SETTING);

      if (sessionId !== null) {
        const openScreen = isOnSession
          ? StackActions.replace
          : StackActions.push;
        navigation.dispatch(openScreen('SessionComplete', { sessionId }));
        settings.set(UNSEEN_SESSION_SETTING, null);
      } else if (!session && isOnSession) {
        navigation.goBack();
      } else if (
        session?.needsReview &&
        session.id !== reviewedSessionIdRef.current
      ) {
        reviewedSessionIdRef.current = session.id;
        navigation.navigate('FocusSession');
      }
    }

    followSession();
    const unsubscribers = [
      navigation.addListener('state', followSession),
      changes.subscribe(({ topic }) => topic === 'timer' && followSession()),
    ];
    return () => unsubscribers.forEach(unsubscribe => unsubscribe());
  }, [changes, focus, navigation, settings]);

  return <SoundPlayer />;
}
