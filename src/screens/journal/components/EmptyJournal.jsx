import { faLock } from '@fortawesome/free-solid-svg-icons/faLock';
import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import EmptyJournalIllustration from '../../../../assets/art/illustrations/empty-journal.svg';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Icon } from '../../../components/Icon';
import { ScreenScrollView } from '../../../components/ScreenScrollView';

export function EmptyJournal({ onWrite }) {
  const { t } = useTranslation();

  return (
    <ScreenScrollView>
      <EmptyState
        Illustration={EmptyJournalIllustration}
        title={t('journal.empty.title')}
        message={t('journal.empty.message')}
      >
        <Button
          label={t('journal.empty.action')}
          icon={faPen}
          onPress={() => onWrite()}
        />
        <View className="mt-3 max-w-full flex-row items-center gap-1.5">
          <Icon icon={faLock} size={12} color="textMuted" />
          <AppText variant="caption" color="textMuted" className="shrink">
            {t('journal.empty.privacy')}
          </AppText>
        </View>
      </EmptyState>
    </ScreenScrollView>
  );
}
