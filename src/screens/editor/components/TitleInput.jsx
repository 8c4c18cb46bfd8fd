import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { useTextInputTheme } from '../../../hooks/useTextInputTheme';
import { getErrorMessage } from '../../../localization/getErrorMessage';

const MAX_FONT_SCALE = 1.4;

/** It wraps like a heading. An overlong title shows `error` and is not cut. */
export function TitleInput({ value, error, onChangeText, onSubmit }) {
  const { t } = useTranslation();
  const themeProps = useTextInputTheme();

  // Some keyboards insert a line break instead of sending the submit action.
  function changeText(text) {
    if (text === `${value}\n`) {
      onSubmit();
    } else {
      onChangeText(text.replace(/\n/g, ' '));
    }
  }

  return (
    <View>
      <View className="min-h-11">
        {/* An invisible copy gives the input the height of its wrapped text. */}
        <AppText
          aria-hidden
          variant="display"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          className="py-1 opacity-0"
        >
          {`${value} `}
        </AppText>
        <TextInput
          aria-label={t('editor.title')}
          placeholder={t('editor.title')}
          {...themeProps}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          multiline
          scrollEnabled={false}
          textAlignVertical="top"
          enterKeyHint="next"
          submitBehavior="submit"
          className="absolute inset-0 px-0 py-1 font-bold text-display text-text"
          value={value}
          onChangeText={changeText}
          onSubmitEditing={onSubmit}
        />
      </View>
      {error && (
        <AppText role="alert" variant="caption" color="danger">
          {getErrorMessage(error)}{' '}
          {t('editor.excess', {
            count: error.details.length - error.details.maxLength,
          })}
        </AppText>
      )}
    </View>
  );
}
