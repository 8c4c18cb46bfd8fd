import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { OtpInput } from 'react-native-otp-entry';
import { useTheme } from '../../../context/ThemeContext';

const DOT_STYLE = { width: 14, height: 14, borderRadius: 7, borderWidth: 1.5 };

/** The PIN's input, drawn as dots. The Keypad feeds it through `ref`. */
export function PinDots({ ref, dotCount, filledCount, onTextChange }) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <View
      accessible
      role="group"
      aria-label={t('lock.digitCount', { count: filledCount })}
      style={{ pointerEvents: 'none' }}
    >
      <View aria-hidden>
        <OtpInput
          ref={ref}
          numberOfDigits={dotCount}
          autoFocus={false}
          secureTextEntry
          hideStick
          onTextChange={onTextChange}
          textInputProps={{ editable: false, autoComplete: 'off' }}
          theme={{
            containerStyle: { width: 'auto', gap: 20 },
            pinCodeContainerStyle: {
              ...DOT_STYLE,
              borderColor: colors.textMuted,
            },
            filledPinCodeContainerStyle: {
              borderColor: colors.primary,
              backgroundColor: colors.primary,
            },
            pinCodeTextStyle: { display: 'none' },
          }}
        />
      </View>
    </View>
  );
}
