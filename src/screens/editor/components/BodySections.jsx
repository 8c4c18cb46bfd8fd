import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { RichTextInput } from './RichTextInput';

const ANSWER_MIN_HEIGHT = 44;
const BLANK_PAGE_HEIGHT_RATIO = 0.32;

export function BodySections({ sections, getInputProps, onChangeHtml }) {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const minHeight =
    sections.length === 1
      ? Math.round(height * BLANK_PAGE_HEIGHT_RATIO)
      : ANSWER_MIN_HEIGHT;

  return (
    <View className="mt-2 gap-5">
      {sections.map(({ prompt, html }, index) => {
        const label = prompt ?? t('editor.body');
        return (
          <View key={index} role="group" aria-label={label} className="gap-1">
            {prompt ? (
              <AppText variant="label" color="primary">
                {prompt}
              </AppText>
            ) : null}
            <RichTextInput
              {...getInputProps(index)}
              label={label}
              initialHtml={html}
              minHeight={minHeight}
              placeholder={t(
                prompt ? 'editor.answerPlaceholder' : 'editor.bodyPlaceholder',
              )}
              onChangeHtml={nextHtml => onChangeHtml(index, nextHtml)}
            />
          </View>
        );
      })}
    </View>
  );
}
