import { faWater } from '@fortawesome/free-solid-svg-icons/faWater';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ListGroup } from '../../components/ListGroup';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { SectionHeader } from '../../components/SectionHeader';
import { SwitchRow } from '../../components/SwitchRow';
import { SILENCE, SOUND_SETTING } from '../../constants/focus';
import { useServices } from '../../context/ServicesContext';
import { useServiceValue } from '../../hooks/useServiceValue';
import { useSetting } from '../../hooks/useSetting';
import { SoundPicker } from './components/SoundPicker';
import { VolumeCard } from './components/VolumeCard';

export function SoundSettingsScreen() {
  const { t } = useTranslation();
  const { sounds } = useServices();
  const [soundId] = useSetting(SOUND_SETTING);
  const areWavesOn = useServiceValue(() => sounds.areWavesOn());

  function previewVolume() {
    if (sounds.getAudibleSoundId() === SILENCE) {
      sounds.startPreview(soundId === SILENCE ? 'waves' : soundId);
    }
  }

  return (
    <Screen>
      <ScreenHeader title={t('sounds.title')} />
      <ScreenScrollView>
        <Card className="gap-3 p-4">
          <SectionHeader title={t('sounds.picker')} />
          <SoundPicker />
          <AppText variant="label" weight="regular" color="textMuted">
            {t('sounds.previewHint')}
          </AppText>
        </Card>
        <VolumeCard onSlidingStart={previewVolume} />
        <ListGroup>
          <SwitchRow
            icon={faWater}
            tone="info"
            title={t('sounds.islandWaves')}
            subtitle={t('sounds.islandWavesHint')}
            isOn={areWavesOn}
            onChange={sounds.setWavesOn}
          />
        </ListGroup>
      </ScreenScrollView>
    </Screen>
  );
}
