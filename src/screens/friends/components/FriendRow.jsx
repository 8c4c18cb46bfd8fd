import { faEllipsisVertical } from '@fortawesome/free-solid-svg-icons/faEllipsisVertical';
import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/IconButton';
import { IslandAvatar } from '../../../components/letters/IslandAvatar';
import { usePlatform } from '../../../context/ServicesContext';
import { useOpenCompose } from '../../../hooks/letters/useOpenCompose';
import { useIsPro } from '../../../hooks/useIsPro';
import { formatLastWrote } from '../../../localization/formatLetterDate';

export function FriendRow({ friend, onOpenMenu }) {
  const { t } = useTranslation();
  const openCompose = useOpenCompose();
  const { clock } = usePlatform();
  const isPro = useIsPro();
  const name = friend.displayName;

  return (
    <View className="min-h-16 flex-row items-center py-2 pl-4 pr-1">
      <IslandAvatar person={friend} />
      <View className="ml-3 mr-2 flex-1">
        <AppText
          weight="semibold"
          numberOfLines={2}
          maxFontSizeMultiplier={1.5}
        >
          {name}
        </AppText>
        <AppText variant="caption" weight="regular" color="textMuted">
          {formatLastWrote(friend.lastWroteAt, clock.now())}
        </AppText>
      </View>
      {isPro && (
        <IconButton
          icon={faPen}
          iconSize={15}
          variant="tonal"
          label={t('friends.writeTo', { name })}
          onPress={() => openCompose({ friendId: friend.userId })}
        />
      )}
      <IconButton
        icon={faEllipsisVertical}
        iconSize={16}
        color="textMuted"
        label={t('friends.moreFor', { name })}
        onPress={onOpenMenu}
      />
    </View>
  );
}
