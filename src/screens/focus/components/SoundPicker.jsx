import { faCloudRain } from '@fortawesome/free-solid-svg-icons/faCloudRain';
import { faDove } from '@fortawesome/free-solid-svg-icons/faDove';
import { faVolumeXmark } from '@fortawesome/free-solid-svg-icons/faVolumeXmark';
import { faWater } from '@fortawesome/free-solid-svg-icons/faWater';
import { faWind } from '@fortawesome/free-solid-svg-icons/faWind';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { SOUND_IDS, SOUND_SETTING } from '../../../constants/focus';
import { useSoundPreview } from '../../../hooks/focus/useSoundPreview';
import { useSetting } from '../../../hooks/useSetting';

export const SOUND_ICONS = {
  waves: faWater,
  rain: faCloudRain,
  wind: faWind,
  birds: faDove,
  silence: faVolumeXmark,
};

/** Chooses and previews the focus sound. `onChange` is awaited before the preview. */
export function SoundPicker({ value, onChange }) {
  const { t } = useTranslation();
  const [defaultSoundId, setDefaultSoundId] = useSetting(SOUND_SETTING);
  const startPreview = useSoundPreview();

  async function selectSound(soundId) {
    setDefaultSoundId(soundId);
    await onChange?.(soundId);
    startPreview(soundId);
  }

  return (
    <View
      role="radiogroup"
      aria-label={t('sounds.picker')}
      className="flex-row justify-between pt-1"
    >
      {SOUND_IDS.map(soundId => {
        const isSelected = soundId === (value ?? defaultSoundId);
        return (
          <Touchable
            key={soundId}
            role="radio"
            aria-checked={isSelected}
            className="w-1/5 max-w-14 items-center gap-1.5"
            onPress={() => selectSound(soundId)}
          >
            <View
              className={`aspect-square w-[92%] items-center justify-center rounded-pill ${isSelected ? 'border-2 border-primary bg-primary-surface' : 'border border-border bg-surface'}`}
            >
              <Icon
                icon={SOUND_ICONS[soundId]}
                size={21}
                color={isSelected ? 'primary' : 'textSecondary'}
              />
            </View>
            <AppText
              variant="caption"
              weight={isSelected ? 'bold' : 'medium'}
              color={isSelected ? 'primary' : 'textMuted'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
            >
              {t(`sounds.names.${soundId}`)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}
