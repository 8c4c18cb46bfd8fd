import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { useTheme } from '../../../context/ThemeContext';
import { DateStamp } from '../../postcard/components/DateStamp';
import { IslandBanner } from './IslandBanner';
import { LetterBadge } from './LetterBadge';
import { LetterPostcard } from './LetterPostcard';
import { LetterDate, LetterPreview } from './LetterRow';

export function FeaturedLetter({ letter, onPress }) {
  const { colors } = useTheme();
  const { correspondent } = letter;

  return (
    <Card className="mb-3 p-2" onPress={onPress}>
      {letter.postcardState === 'local' ? (
        <LetterPostcard letter={letter} isCropped />
      ) : (
        <IslandBanner themeId={correspondent.themeId} />
      )}
      <View className="gap-1.5 px-2 pb-2 pt-3">
        <View
          aria-hidden
          className="absolute -top-10 right-3 rounded-pill bg-surface"
        >
          <DateStamp date={letter.sentAt} size={68} color={colors.primary} />
        </View>
        <View className="flex-row flex-wrap items-center gap-x-2 pr-20">
          <AppText variant="heading" numberOfLines={1} className="shrink">
            {correspondent.displayName}
          </AppText>
          <LetterBadge letter={letter} />
          <LetterDate letter={letter} />
        </View>
        <LetterPreview letter={letter} numberOfLines={3} />
      </View>
    </Card>
  );
}
