import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { IslandCloseUp } from '../../../components/island/IslandCloseUp';
import { ProBadge } from '../../../components/ProBadge';
import { useIsPro } from '../../../hooks/useIsPro';

export function ProfileHeader({ account }) {
  const isPro = useIsPro();

  return (
    <View className="mb-2 items-center">
      <IslandCloseUp className="h-24 w-24 rounded-pill" />
      {isPro && (
        <View className="-mt-3">
          <ProBadge />
        </View>
      )}
      <AppText
        role="heading"
        variant="title"
        className="mt-2 max-w-full text-center"
      >
        {account.displayName}
      </AppText>
      <AppText color="textSecondary" className="max-w-full text-center">
        {account.email}
      </AppText>
    </View>
  );
}
