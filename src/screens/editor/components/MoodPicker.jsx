import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { MoodIcon } from '../../../components/MoodIcon';
import { Touchable } from '../../../components/Touchable';
import { MOODS } from '../../../constants/journal';

/** Pressing the selected mood clears it. */
export function MoodPicker({ value, onChange }) {
  const { t } = useTranslation();

  return (
    <Card
      role="radiogroup"
      aria-label={t('editor.mood')}
      className="flex-row p-1.5"
    >
      {MOODS.map(mood => {
        const isSelected = mood === value;
        return (
          <Touchable
            key={mood}
            role="radio"
            aria-checked={isSelected}
            aria-label={t(`moods.${mood}`)}
            onPress={() => onChange(isSelected ? null : mood)}
            className={`flex-1 items-center gap-0.5 rounded-thumbnail py-1.5 ${isSelected ? 'bg-primary-surface' : ''}`}
          >
            <MoodIcon mood={mood} size={38} isDecorative />
            <AppText
              variant="caption"
              weight={isSelected ? 'bold' : 'medium'}
              color={isSelected ? 'primary' : 'textMuted'}
              maxFontSizeMultiplier={1.4}
            >
              {t(`moods.${mood}`)}
            </AppText>
          </Touchable>
        );
      })}
    </Card>
  );
}
