import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/IconButton';
import { BottomSheet } from '../../../components/overlays/BottomSheet';
import { useServices } from '../../../context/ServicesContext';
import { SOUND_ICONS, SoundPicker } from './SoundPicker';
import { VolumeCard } from './VolumeCard';

export function SessionSoundButton({ soundId }) {
  const { t } = useTranslation();
  const { focus } = useServices();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <IconButton
        icon={SOUND_ICONS[soundId]}
        label={t('sounds.button', { name: t(`sounds.names.${soundId}`) })}
        variant="scrim"
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet
        isVisible={isOpen}
        title={t('sounds.picker')}
        onClose={() => setIsOpen(false)}
      >
        <SoundPicker value={soundId} onChange={focus.setSound} />
        <VolumeCard />
      </BottomSheet>
    </>
  );
}
