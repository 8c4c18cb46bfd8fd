import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { IslandThumbnail } from '../../../components/island/IslandThumbnail';
import { ProBadge } from '../../../components/ProBadge';
import { useIsPro } from '../../../hooks/useIsPro';

export function ProfileHeader({ account }) {
  const isPro = useIsPro();

  return (
    <View className="mb-2 items-center">
      <IslandThumbnail className="h-24 w-24 rounded-pill" />
      <View className="mt-3 max-w-full flex-row items-center gap-2">
        <AppText role="heading" variant="title" className="shrink text-center">
          {account.displayName}
        </AppText>
        {isPro && <ProBadge />}
      </View>
      <AppText color="textSecondary" className="max-w-full text-center">
        {account.email}
      </AppText>
    </View>
  );
}
