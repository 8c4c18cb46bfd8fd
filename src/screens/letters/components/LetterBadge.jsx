import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';

const LOOKS = {
  received: {
    textKey: 'letters.new',
    className: 'bg-primary-surface',
    color: 'primary',
  },
  draft: {
    textKey: 'letters.states.draft',
    className: 'bg-surface-muted',
    color: 'textSecondary',
  },
  waiting: {
    textKey: 'letters.states.waiting',
    className: 'bg-info-surface',
    color: 'info',
  },
  rejected: {
    textKey: 'letters.states.rejected',
    className: 'bg-danger-surface',
    color: 'danger',
  },
};

/** Marks a letter that is unread or not sent yet. */
export function LetterBadge({ letter }) {
  const { t } = useTranslation();
  const look = LOOKS[letter.state];

  if (!look || letter.readAt) {
    return null;
  }
  return (
    <View className={`rounded-pill px-2 py-[3px] ${look.className}`}>
      <AppText variant="caption" weight="semibold" color={look.color}>
        {t(look.textKey)}
      </AppText>
    </View>
  );
}
