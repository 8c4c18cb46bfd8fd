import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { formatDuration } from '../../../localization/formatDuration';
import { ClockText } from './ClockText';
import { Stepper } from './Stepper';
import { ValueSlider } from './ValueSlider';

// The screen's and the card's padding, and both step buttons.
const WIDTH_AROUND_CLOCK = 176;

/** Whole minutes: roughly by the slider, exactly by the buttons. */
export function DurationPicker({ label, ...valueProps }) {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const { value, range } = valueProps;

  return (
    <View className="self-stretch">
      <Stepper
        decreaseLabel={t('focus.shorter')}
        increaseLabel={t('focus.longer')}
        className="mt-1 min-h-[72px]"
        {...valueProps}
      >
        <ClockText
          clockSec={value * 60}
          maxWidth={width - WIDTH_AROUND_CLOCK}
          aria-live="polite"
        />
      </Stepper>
      <ValueSlider label={label} {...valueProps} />
      <View aria-hidden className="flex-row justify-between">
        <AppText variant="caption" color="textMuted">
          {formatDuration(range.min)}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {formatDuration(range.max)}
        </AppText>
      </View>
    </View>
  );
}
