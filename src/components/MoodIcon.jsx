import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Mood1 from '../../assets/art/moods/mood-1.svg';
import Mood2 from '../../assets/art/moods/mood-2.svg';
import Mood3 from '../../assets/art/moods/mood-3.svg';
import Mood4 from '../../assets/art/moods/mood-4.svg';
import Mood5 from '../../assets/art/moods/mood-5.svg';

const FACES = { 1: Mood1, 2: Mood2, 3: Mood3, 4: Mood4, 5: Mood5 };

/** Set `isDecorative` when the mood's name is written beside it. */
export const MoodIcon = memo(function MoodFace({
  mood,
  size = 28,
  isDecorative = false,
}) {
  const { t } = useTranslation();
  const Face = FACES[mood];

  return (
    <View role="img" aria-label={t(`moods.${mood}`)} aria-hidden={isDecorative}>
      <Face width={size} height={size} />
    </View>
  );
});
