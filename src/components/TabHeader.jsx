import { View } from 'react-native';
import { AppText } from './AppText';

/** A tab's large title, with `children` as actions. */
export function TabHeader({ title, children }) {
  return (
    <View className="min-h-12 flex-row items-center gap-2 px-5">
      <AppText
        role="heading"
        variant="display"
        numberOfLines={1}
        className="flex-1"
      >
        {title}
      </AppText>
      {children}
    </View>
  );
}
