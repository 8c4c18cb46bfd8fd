import { faDeleteLeft } from '@fortawesome/free-solid-svg-icons/faDeleteLeft';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';

const DIGIT_ROWS = ['123', '456', '789'];
const MAX_KEY_SIZE = 76;
const KEY_SHARE_OF_HEIGHT = 0.1;

/** `extraKey` is `{ icon, label, onPress }`, shown to the left of 0. */
export function Keypad({ extraKey, isDisabled, onDigit, onDelete }) {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const size = Math.min(MAX_KEY_SIZE, Math.round(height * KEY_SHARE_OF_HEIGHT));
  const keyStyle = { width: size, height: size };

  const renderDigitKey = digit => (
    <Touchable
      key={digit}
      disabled={isDisabled}
      className="items-center justify-center rounded-pill bg-surface-muted"
      style={keyStyle}
      onPress={() => onDigit(digit)}
    >
      <AppText variant="display" weight="medium" maxFontSizeMultiplier={1.2}>
        {digit}
      </AppText>
    </Touchable>
  );

  const renderIconKey = ({ icon, label, onPress }, color) => (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      className="items-center justify-center"
      style={keyStyle}
      onPress={() => onPress()}
    >
      <Icon icon={icon} size={30} color={color} />
    </Touchable>
  );

  return (
    <View className={isDisabled ? 'opacity-40' : ''} style={{ gap: size / 5 }}>
      {DIGIT_ROWS.map(digits => (
        <View key={digits} className="flex-row gap-7">
          {[...digits].map(renderDigitKey)}
        </View>
      ))}
      <View className="flex-row gap-7">
        {extraKey ? (
          renderIconKey(extraKey, 'primary')
        ) : (
          <View style={keyStyle} />
        )}
        {renderDigitKey('0')}
        {renderIconKey(
          {
            icon: faDeleteLeft,
            label: t('lock.deleteDigit'),
            onPress: onDelete,
          },
          'textSecondary',
        )}
      </View>
    </View>
  );
}
