import { faCircleExclamation } from '@fortawesome/free-solid-svg-icons/faCircleExclamation';
import { faCircleInfo } from '@fortawesome/free-solid-svg-icons/faCircleInfo';
import { faCrown } from '@fortawesome/free-solid-svg-icons/faCrown';
import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Touchable } from './Touchable';

const TONES = {
  info: { className: 'bg-info-surface', icon: faCircleInfo },
  danger: { className: 'bg-danger-surface', icon: faCircleExclamation },
  pro: { className: 'bg-pro-surface', icon: faCrown },
};

/** A notice within a screen, with the action that helps. */
export function Banner({
  message,
  tone = 'info',
  icon = TONES[tone].icon,
  actionLabel,
  onAction,
  onDismiss,
  className = '',
}) {
  const { t } = useTranslation();

  return (
    <View
      role="alert"
      className={`flex-row gap-3 rounded-input px-4 py-3 ${TONES[tone].className} ${className}`}
    >
      <View className="pt-px">
        <Icon icon={icon} color={tone} />
      </View>
      <View className="flex-1 items-start gap-1.5">
        <AppText variant="label" weight="regular">
          {message}
        </AppText>
        {onAction && (
          <Touchable hitSlop={13} onPress={() => onAction()}>
            <AppText variant="label" weight="bold" color={tone}>
              {actionLabel}
            </AppText>
          </Touchable>
        )}
      </View>
      {onDismiss && (
        <IconButton
          icon={faXmark}
          iconSize={16}
          label={t('common.dismiss')}
          className="-m-3"
          onPress={() => onDismiss()}
        />
      )}
    </View>
  );
}
