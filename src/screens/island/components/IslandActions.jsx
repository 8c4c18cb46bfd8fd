import { faEnvelope } from '@fortawesome/free-solid-svg-icons/faEnvelope';
import { faPalette } from '@fortawesome/free-solid-svg-icons/faPalette';
import { faWater } from '@fortawesome/free-solid-svg-icons/faWater';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { useServices } from '../../../context/ServicesContext';
import { useUnreadLetterCount } from '../../../hooks/letters/useUnreadLetterCount';
import { useServiceValue } from '../../../hooks/useServiceValue';

export function IslandActions() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { sounds } = useServices();
  const areWavesOn = useServiceValue(() => sounds.areWavesOn());
  const unreadCount = useUnreadLetterCount();

  return (
    <View className="gap-2">
      <IconButton
        role="switch"
        aria-checked={areWavesOn}
        icon={faWater}
        label={t('island.waves')}
        variant={areWavesOn ? 'primary' : 'surface'}
        color={areWavesOn ? 'onPrimary' : 'primary'}
        onPress={() => sounds.setWavesOn(!areWavesOn)}
      />
      <IconButton
        icon={faPalette}
        label={t('themePicker.title')}
        variant="surface"
        color="primary"
        onPress={() => navigation.navigate('Themes')}
      />
      <IconButton
        icon={faEnvelope}
        label={
          unreadCount > 0
            ? t('island.unreadLetters', { count: unreadCount })
            : t('island.letters')
        }
        variant="surface"
        color="primary"
        onPress={() => navigation.navigate('Letters')}
      >
        {unreadCount > 0 && (
          <View className="absolute right-0 top-0 h-3.5 w-3.5 rounded-pill border-2 border-surface bg-favorite" />
        )}
      </IconButton>
    </View>
  );
}
