import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';

/** A labelled value that opens a sheet. It fills its share of a row. */
export function PickerField({ label, value, icon, onPress }) {
  return (
    <Touchable
      aria-label={`${label}, ${value}`}
      className="min-h-14 flex-1 flex-row items-center gap-1 rounded-input border border-border bg-surface px-3 py-2"
      onPress={onPress}
    >
      <View className="flex-1">
        <AppText variant="caption" weight="regular" color="textMuted">
          {label}
        </AppText>
        <AppText weight="medium">{value}</AppText>
      </View>
      <Icon icon={icon} size={16} color="textMuted" />
    </Touchable>
  );
}
