import { View } from 'react-native';
import { formatEntryDate } from '../../domain/journal/entryDate';
import { AppText } from '../AppText';

/** An entry card's first column. `children` is the mark beneath the date. */
export function EntryCardDate({ day, showsMonth, children }) {
  const renderCaption = pattern => (
    <AppText variant="caption" color="textMuted" maxFontSizeMultiplier={1.4}>
      {formatEntryDate(day, pattern)}
    </AppText>
  );

  return (
    <View className="min-w-8 items-center justify-between gap-1">
      <View className="items-center">
        {renderCaption(showsMonth ? 'MMM' : 'EEE')}
        <AppText variant="title" maxFontSizeMultiplier={1.4}>
          {formatEntryDate(day, 'd')}
        </AppText>
        {showsMonth && renderCaption('yyyy')}
      </View>
      {children}
    </View>
  );
}
