import { faClockRotateLeft } from '@fortawesome/free-solid-svg-icons/faClockRotateLeft';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Chip } from '../../../components/Chip';

export function RecentSearches({ queries, onSelect, onClear }) {
  const { t } = useTranslation();

  return (
    <View>
      <View className="-mb-1.5 flex-row items-center justify-between px-5">
        <AppText role="heading" variant="label" color="textMuted">
          {t('journal.recentSearches.title')}
        </AppText>
        <Button
          label={t('common.clear')}
          aria-label={t('journal.recentSearches.clear')}
          variant="text"
          size="inline"
          onPress={() => onClear()}
        />
      </View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-5 py-1"
      >
        {queries.map(query => (
          <View key={query} className="max-w-[240px]">
            <Chip
              label={query}
              variant="tonal"
              icon={faClockRotateLeft}
              onPress={() => onSelect(query)}
            />
          </View>
        ))}
      </ScrollView>
    </View>
  );
}
