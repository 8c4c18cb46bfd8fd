import { useNavigation } from '@react-navigation/native';

/** Returns to an open Compose screen, since two would overwrite one draft. */
export function useOpenCompose() {
  const navigation = useNavigation();
  return params => navigation.navigate('Compose', params, { pop: true });
}
