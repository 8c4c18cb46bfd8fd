import { faVolumeHigh } from '@fortawesome/free-solid-svg-icons/faVolumeHigh';
import { faVolumeOff } from '@fortawesome/free-solid-svg-icons/faVolumeOff';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { SectionHeader } from '../../../components/SectionHeader';
import { VOLUME_SETTING } from '../../../constants/focus';
import { useSetting } from '../../../hooks/useSetting';
import { ValueSlider } from './ValueSlider';

// Silence is a sound of its own, so the volume never reaches zero.
const PERCENT_RANGE = { min: 5, max: 100 };

export function VolumeCard({ onSlidingStart }) {
  const { t } = useTranslation();
  const [volume, setVolume] = useSetting(VOLUME_SETTING);
  const percent = Math.round(volume * 100);

  return (
    <Card className="px-4 pb-2 pt-4">
      <SectionHeader title={t('sounds.volume')} detail={`${percent}%`} />
      <View className="flex-row items-center gap-3">
        <Icon icon={faVolumeOff} color="textMuted" />
        <View className="flex-1">
          <ValueSlider
            label={t('sounds.volume')}
            value={percent}
            range={PERCENT_RANGE}
            step={5}
            onChange={nextPercent => setVolume(nextPercent / 100)}
            onSlidingStart={onSlidingStart}
          />
        </View>
        <Icon icon={faVolumeHigh} size={22} color="textMuted" />
      </View>
    </Card>
  );
}
