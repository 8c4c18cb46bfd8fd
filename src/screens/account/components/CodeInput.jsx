import { useTranslation } from 'react-i18next';
import { OtpInput } from 'react-native-otp-entry';
import { useReducedMotion } from 'react-native-reanimated';
import { SIGN_IN_CODE_LENGTH } from '../../../constants/account';
import { useTheme } from '../../../context/ThemeContext';

/** `ref` is an object ref; it receives OtpInput's `setValue` and `focus`. */
export function CodeInput({ ref, hasError, onChange, onFilled }) {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const isMotionReduced = useReducedMotion();

  return (
    <OtpInput
      ref={ref}
      numberOfDigits={SIGN_IN_CODE_LENGTH}
      focusColor={hasError ? colors.danger : colors.primary}
      hideStick={isMotionReduced}
      onTextChange={onChange}
      onFilled={onFilled}
      textProps={{ maxFontSizeMultiplier: 1.5 }}
      textInputProps={{
        'aria-label': t('signIn.codeLabel'),
        keyboardAppearance: isDark ? 'dark' : 'light',
        // OtpInput would discard a pasted code that contains a space.
        maxLength: undefined,
        onChangeText: text => ref.current.setValue(text.replace(/\D/g, '')),
      }}
      theme={{
        containerStyle: { gap: 8 },
        pinCodeContainerStyle: {
          flex: 1,
          height: 58,
          borderRadius: 16,
          borderWidth: 1.5,
          borderColor: hasError ? colors.danger : colors.border,
          backgroundColor: colors.surface,
        },
        focusedPinCodeContainerStyle: { borderWidth: 2 },
        focusStickStyle: { height: 22 },
        pinCodeTextStyle: {
          fontFamily: 'RedditSans-Bold',
          fontSize: 22,
          color: colors.text,
        },
      }}
    />
  );
}
