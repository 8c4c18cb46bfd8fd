import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { View } from 'react-native';
import { Icon } from './Icon';

/** The circle of a checkbox or radio row. The row carries the role. */
export function SelectionMark({ isSelected }) {
  return (
    <View
      className={`h-6 w-6 items-center justify-center rounded-pill ${isSelected ? 'bg-primary' : 'border-[1.5px] border-text-muted'}`}
    >
      {isSelected && <Icon icon={faCheck} size={13} color="onPrimary" />}
    </View>
  );
}
