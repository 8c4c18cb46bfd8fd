import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { PhotoImage } from '../../../components/journal/PhotoImage';
import { MoodIcon } from '../../../components/MoodIcon';
import { Touchable } from '../../../components/Touchable';
import { formatEntryDate } from '../../../domain/journal/entryDate';
import { PhotoShade } from './PhotoShade';

function getNumberColor({ summary, isToday }) {
  if (summary?.photo) {
    return 'white';
  }
  if (isToday) {
    return 'primary';
  }
  return summary ? 'text' : 'textMuted';
}

function DayMark({ summary: { photo, mood } }) {
  if (photo) {
    return (
      <>
        <PhotoImage photo={photo} className="absolute inset-0" />
        <View className="absolute inset-x-0 top-0 h-7">
          <PhotoShade edge="top" />
        </View>
      </>
    );
  }
  return (
    <View className="absolute bottom-[3px] right-[3px]">
      {mood ? (
        <MoodIcon mood={mood} size={22} isDecorative />
      ) : (
        <View className="m-1.5 h-2 w-2 rounded-pill bg-primary" />
      )}
    </View>
  );
}

/** A calendar cell with the day's first photo, else its mood, else a dot. */
export function JournalDay({ day, summary, today, isSelected, onPress }) {
  const { t } = useTranslation();
  const isToday = day === today;
  const isFuture = day > today;
  const filledClass = summary ? 'bg-surface-muted' : 'bg-surface-muted/30';

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={t('filters.option', {
        name: formatEntryDate(day, 'EEEE d MMMM'),
        entries: summary
          ? t('common.entryCount', { count: summary.entryCount })
          : t('filters.noEntries'),
      })}
      disabled={isFuture && !summary}
      hitSlop={2}
      onPress={() => onPress(day)}
    >
      <View
        className={`h-[45px] overflow-hidden rounded-tile px-1.5 pt-0.5 ${isToday ? 'bg-primary-surface' : filledClass}`}
      >
        {summary && <DayMark summary={summary} />}
        <AppText
          variant="caption"
          weight={summary || isToday ? 'bold' : 'medium'}
          color={getNumberColor({ summary, isToday })}
          maxFontSizeMultiplier={1.3}
        >
          {formatEntryDate(day, 'd')}
        </AppText>
      </View>
      {isSelected && (
        <View className="absolute -inset-[3px] rounded-[13px] border-2 border-primary" />
      )}
    </Touchable>
  );
}
