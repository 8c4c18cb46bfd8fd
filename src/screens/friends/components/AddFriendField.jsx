import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { faQrcode } from '@fortawesome/free-solid-svg-icons/faQrcode';
import { faUserPlus } from '@fortawesome/free-solid-svg-icons/faUserPlus';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { TextField } from '../../../components/TextField';
import { useAddFriend } from '../../../hooks/letters/useFriends';
import { useIsNarrowScreen } from '../../../hooks/useIsNarrowScreen';
import { getErrorMessage } from '../../../localization/getErrorMessage';

/** The button scans while the field is empty, and adds once it has text. */
export function AddFriendField() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isNarrow = useIsNarrowScreen();
  const [code, setCode] = useState('');
  const hasCode = code.trim() !== '';
  const addition = useAddFriend({
    onAdded() {
      setCode('');
      Keyboard.dismiss();
    },
  });

  function submitCode() {
    if (hasCode && !addition.isPending) {
      addition.mutate(code);
    }
  }

  return (
    <View className="gap-2">
      <View className="flex-row gap-2">
        <TextField
          isLabelHidden
          label={t('friends.codeField')}
          placeholder={t(
            isNarrow ? 'friends.codeFieldShort' : 'friends.codeField',
          )}
          icon={faUserPlus}
          value={code}
          onChangeText={text => {
            setCode(text);
            addition.reset();
          }}
          onSubmitEditing={submitCode}
          autoCapitalize="characters"
          autoCorrect={false}
          autoComplete="off"
          enterKeyHint="done"
          className="flex-1"
        />
        <Button
          label={t(hasCode ? 'friends.add' : 'friends.scan')}
          icon={hasCode ? faPlus : faQrcode}
          size="medium"
          className="min-w-[100px]"
          isLoading={addition.isPending}
          onPress={hasCode ? submitCode : () => navigation.navigate('Scanner')}
        />
      </View>
      {addition.error && (
        <Banner tone="danger" message={getErrorMessage(addition.error)} />
      )}
    </View>
  );
}
