import { faUser } from '@fortawesome/free-solid-svg-icons/faUser';
import { View } from 'react-native';
import { Icon } from '../Icon';
import { IslandCloseUp } from '../island/IslandCloseUp';

/** A person's island. Without `person` it is a blank silhouette. */
export function IslandAvatar({ person }) {
  if (!person) {
    return (
      <View className="h-11 w-11 items-center justify-center rounded-pill bg-surface-muted">
        <Icon icon={faUser} color="textMuted" />
      </View>
    );
  }
  return (
    <IslandCloseUp
      themeId={person.themeId}
      className="h-11 w-11 rounded-pill"
    />
  );
}
