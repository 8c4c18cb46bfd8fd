import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { ProgressBar } from '../../../components/ProgressBar';
import { SectionHeader } from '../../../components/SectionHeader';
import { TAG_COLORS } from '../../../constants/theme';
import { formatDuration } from '../../../localization/formatDuration';

// A stride of three puts distant hues next to each other.
const getLabelColor = index => TAG_COLORS[(index * 3) % TAG_COLORS.length];

export function LabelTotals({ stats: { labels, totalMin } }) {
  const { t } = useTranslation();

  return (
    <Card className="gap-3.5 p-4 pb-5">
      <SectionHeader title={t('stats.byLabel')} />
      {labels.map(({ label, focusedMin }, index) => {
        const name = label ?? t('focus.label.none');
        return (
          <View key={label ?? ''} className="gap-2">
            <View
              accessible
              className="flex-row flex-wrap items-center justify-between gap-x-3"
            >
              <AppText weight="medium" className="shrink">
                {name}
              </AppText>
              <AppText variant="label" weight="medium" color="textSecondary">
                {formatDuration(focusedMin)}
              </AppText>
            </View>
            <ProgressBar
              label={name}
              progress={focusedMin / totalMin}
              color={label === null ? 'textMuted' : getLabelColor(index)}
            />
          </View>
        );
      })}
    </Card>
  );
}
