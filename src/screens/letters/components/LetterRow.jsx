import { faImage } from '@fortawesome/free-solid-svg-icons/faImage';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { IslandAvatar } from '../../../components/letters/IslandAvatar';
import { Touchable } from '../../../components/Touchable';
import { usePlatform } from '../../../context/ServicesContext';
import { formatLetterDate } from '../../../localization/formatLetterDate';
import { LetterBadge } from './LetterBadge';

const PREVIEW_LENGTH = 200;

export function LetterDate({ letter }) {
  const { clock } = usePlatform();
  return (
    <AppText variant="caption" weight="regular" color="textMuted">
      {formatLetterDate(letter.sentAt, clock.now())}
    </AppText>
  );
}

/** The start of the letter as one paragraph. */
export function LetterPreview({ letter, ...textProps }) {
  const { t } = useTranslation();
  const words = letter.body.trim().replace(/\s+/g, ' ');
  return (
    <AppText color="textSecondary" {...textProps}>
      {[...words].slice(0, PREVIEW_LENGTH).join('') ||
        t('letters.postcardOnly')}
    </AppText>
  );
}

export function LetterRow({ letter, onPress }) {
  const { t } = useTranslation();
  const { correspondent, isUnread } = letter;

  return (
    <Touchable
      className="min-h-[72px] flex-row items-center gap-3 px-4 py-3"
      onPress={onPress}
    >
      <IslandAvatar person={correspondent} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-center gap-2">
          <View className="flex-1 flex-row items-center gap-2">
            <AppText
              weight={isUnread ? 'bold' : 'semibold'}
              numberOfLines={1}
              className="shrink"
            >
              {correspondent?.displayName ?? t('letters.noRecipient')}
            </AppText>
            <LetterBadge letter={letter} />
          </View>
          <LetterDate letter={letter} />
        </View>
        <View className="flex-row items-center gap-1.5">
          {letter.postcardId && (
            <View role="img" aria-label={t('letters.postcard')}>
              <Icon icon={faImage} size={14} color="textMuted" />
            </View>
          )}
          <LetterPreview letter={letter} numberOfLines={1} className="flex-1" />
        </View>
      </View>
    </Touchable>
  );
}
