import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { getTextLength } from '../domain/text';
import { useTextInputTheme } from '../hooks/useTextInputTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';

/**
 * A labelled input with its error beneath. `characterLimit` shows a count of
 * code points and never cuts text; the caller refuses to save over the limit.
 */
export function TextField({
  label,
  isLabelHidden = false,
  icon,
  trailing,
  error,
  characterLimit,
  isPill = false,
  className,
  inputClassName = '',
  onFocus,
  onBlur,
  ...inputProps
}) {
  const { t } = useTranslation();
  const themeProps = useTextInputTheme();
  const [isFocused, setIsFocused] = useState(false);
  const length = characterLimit ? getTextLength(inputProps.value) : 0;
  const isOverLimit = length > characterLimit;
  const idleBorderClass = isFocused ? 'border-primary' : 'border-border';

  return (
    <View className={className}>
      {!isLabelHidden && (
        <View className="mb-2 flex-row items-center justify-between gap-3">
          <AppText variant="label" color="textMuted" className="shrink">
            {label}
          </AppText>
          {characterLimit !== undefined && (
            <AppText
              variant="caption"
              color={isOverLimit ? 'danger' : 'textMuted'}
            >
              {t('common.characterCount', {
                length,
                maxLength: characterLimit,
              })}
            </AppText>
          )}
        </View>
      )}
      <View
        className={`flex-row items-center gap-2 border-[1.5px] bg-surface pl-3.5 ${trailing ? '' : 'pr-3.5'} ${isPill ? 'min-h-11 rounded-pill' : 'min-h-[52px] rounded-input'} ${error || isOverLimit ? 'border-danger' : idleBorderClass}`}
      >
        {icon && <Icon icon={icon} size={16} color="textMuted" />}
        <TextInput
          aria-label={label}
          {...themeProps}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          className={`min-w-0 flex-1 self-stretch px-0 font-regular text-[15px] text-text ${inputProps.multiline ? 'py-3' : 'py-2'} ${inputClassName}`}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {trailing}
      </View>
      {error ? (
        <AppText
          role="alert"
          variant="caption"
          color="danger"
          className="mt-1.5"
        >
          {error}
        </AppText>
      ) : null}
    </View>
  );
}
