import { View } from 'react-native';
import { AppText } from '../AppText';
import { SeedSprite } from './SeedSprite';

/** A line about seeds, with `children` as its action. */
export function SeedCard({ title, detail, isReward = false, children }) {
  return (
    <View
      className={`flex-row items-center gap-3 rounded-card py-2.5 pl-3 pr-3.5 ${isReward ? 'bg-pro-surface' : 'bg-primary-surface'}`}
    >
      <View className="h-11 w-11 items-center justify-center rounded-pill bg-surface">
        <SeedSprite height={34} />
      </View>
      <View className="flex-1">
        <AppText variant="heading">{title}</AppText>
        <AppText variant="caption" color="textSecondary">
          {detail}
        </AppText>
      </View>
      {children}
    </View>
  );
}
