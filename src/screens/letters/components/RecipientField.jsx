import { faUserPlus } from '@fortawesome/free-solid-svg-icons/faUserPlus';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { IslandAvatar } from '../../../components/letters/IslandAvatar';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { BottomSheet } from '../../../components/overlays/BottomSheet';
import { SelectionMark } from '../../../components/SelectionMark';
import { useFriends } from '../../../hooks/letters/useFriends';

export function RecipientField({ recipient, onChange }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const friends = useFriends().data ?? [];
  const [isOpen, setIsOpen] = useState(false);

  const actions = [
    ...friends.map(friend => ({
      key: friend.userId,
      title: friend.displayName,
      role: 'radio',
      'aria-checked': friend.userId === recipient?.userId,
      leading: <IslandAvatar person={friend} />,
      trailing: (
        <SelectionMark isSelected={friend.userId === recipient?.userId} />
      ),
      onPress: () => onChange(friend),
    })),
    {
      key: 'add',
      title: t('friends.addFriend'),
      leading: (
        <View className="h-11 w-11 items-center justify-center rounded-pill bg-primary-surface">
          <Icon icon={faUserPlus} color="primary" />
        </View>
      ),
      onPress: () => navigation.navigate('Friends'),
    },
  ];

  return (
    <Card>
      <ListRow
        leading={<IslandAvatar person={recipient} />}
        title={
          recipient
            ? t('letters.to', { name: recipient.displayName })
            : t('letters.compose.chooseFriend')
        }
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet
        isVisible={isOpen}
        title={t('letters.compose.chooseFriend')}
        onClose={() => setIsOpen(false)}
      >
        <ListGroup dividerInset={72}>
          {/* Keyed by ID, because two friends can have one name. */}
          {actions.map(({ key, onPress, ...rowProps }) => (
            <ListRow
              key={key}
              {...rowProps}
              onPress={() => {
                setIsOpen(false);
                onPress();
              }}
            />
          ))}
        </ListGroup>
      </BottomSheet>
    </Card>
  );
}
