import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useServices } from '../../context/ServicesContext';

/**
 * Returns `runSignedIn(action)`. For a guest it opens SignIn, and runs `action`
 * on coming back signed in.
 */
export function useSignInFirst() {
  const navigation = useNavigation();
  const { account } = useServices();
  const pendingActionRef = useRef(null);

  useEffect(
    () =>
      navigation.addListener('focus', () => {
        const action = pendingActionRef.current;
        pendingActionRef.current = null;
        if (account.isSignedIn()) {
          action?.();
        }
      }),
    [navigation, account],
  );

  return function runSignedIn(action) {
    if (account.isSignedIn()) {
      action();
    } else {
      pendingActionRef.current = action;
      navigation.navigate('SignIn');
    }
  };
}
