import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';

export function ResultSummary({ query, resultCount, onClear }) {
  const { t } = useTranslation();

  return (
    <View className="-mt-1.5 flex-row items-center gap-3 px-5">
      <AppText
        aria-live="polite"
        color="textSecondary"
        numberOfLines={1}
        className="flex-1"
      >
        <AppText weight="bold">
          {t('journal.resultCount', { count: resultCount })}
        </AppText>
        {query ? t('journal.resultQuery', { query }) : null}
      </AppText>
      <Button
        label={t('common.clear')}
        aria-label={t('filters.clear')}
        variant="text"
        size="inline"
        onPress={onClear}
      />
    </View>
  );
}
