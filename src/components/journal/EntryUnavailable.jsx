import { faRotateLeft } from '@fortawesome/free-solid-svg-icons/faRotateLeft';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import EmptyTrashIllustration from '../../../assets/art/illustrations/empty-trash.svg';
import NoResultsIllustration from '../../../assets/art/illustrations/no-results.svg';
import { useRestoreEntry } from '../../hooks/reader/useRestoreEntry';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { ErrorState } from '../ErrorState';
import { Screen } from '../Screen';
import { ScreenHeader } from '../ScreenHeader';
import { ScreenScrollView } from '../ScreenScrollView';

/** The screen for a `query` whose entry is loading, failed, deleted or gone. */
export function EntryUnavailable({ query }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const restoreEntry = useRestoreEntry();
  const { data: entry, error, refetch } = query;

  return (
    <Screen>
      <ScreenHeader />
      <ScreenScrollView>
        {error && <ErrorState error={error} onRetry={refetch} />}
        {!error && entry && (
          <EmptyState
            Illustration={EmptyTrashIllustration}
            title={t('reader.deleted.title')}
            message={t('reader.deleted.message')}
          >
            <Button
              icon={faRotateLeft}
              label={t('reader.deleted.restore')}
              onPress={() => restoreEntry(entry.id)}
            />
          </EmptyState>
        )}
        {!error && entry === null && (
          <EmptyState
            Illustration={NoResultsIllustration}
            title={t('reader.missing.title')}
            message={t('reader.missing.message')}
          >
            <Button
              label={t('reader.missing.back')}
              onPress={() => navigation.goBack()}
            />
          </EmptyState>
        )}
      </ScreenScrollView>
    </Screen>
  );
}
