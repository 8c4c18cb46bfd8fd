import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useLockState } from '../../hooks/lock/useLock';
import { useServiceValue } from '../../hooks/useServiceValue';

/** Opens the letter of a tapped notification once the Lock Gate is passed. */
export function LettersHost() {
  const navigation = useNavigation();
  const { letters } = useServices();
  const letterId = useServiceValue(letters.getOpenedLetterId);
  const isUnlocked = useLockState() === 'unlocked';

  useEffect(() => {
    if (letterId && isUnlocked) {
      letters.clearOpenedLetterId();
      navigation.navigate('LetterReader', { letterId });
    }
  }, [letterId, isUnlocked, letters, navigation]);

  return null;
}
