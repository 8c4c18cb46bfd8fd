import { faCircleXmark } from '@fortawesome/free-solid-svg-icons/faCircleXmark';
import { faMagnifyingGlass } from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import { useTranslation } from 'react-i18next';
import { Icon } from './Icon';
import { TextField } from './TextField';
import { Touchable } from './Touchable';

export function SearchField({ label, value, onChangeText, ...fieldProps }) {
  const { t } = useTranslation();

  return (
    <TextField
      role="searchbox"
      label={label}
      placeholder={label}
      isLabelHidden
      isPill
      icon={faMagnifyingGlass}
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      maxFontSizeMultiplier={1.6}
      enterKeyHint="search"
      trailing={
        value === '' ? null : (
          <Touchable
            aria-label={t('common.clearSearch')}
            hitSlop={2}
            className="h-10 w-10 items-center justify-center"
            onPress={() => onChangeText('')}
          >
            <Icon icon={faCircleXmark} color="textMuted" />
          </Touchable>
        )
      }
      {...fieldProps}
    />
  );
}
