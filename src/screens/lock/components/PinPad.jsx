import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { MAX_PIN_LENGTH, MIN_PIN_LENGTH } from '../../../constants/lock';
import { useBlockedSec } from '../../../hooks/lock/useLock';
import { getErrorMessage } from '../../../localization/getErrorMessage';
import { Keypad } from './Keypad';
import { PinDots } from './PinDots';

/**
 * Asks for a PIN and shows why `onSubmit(pin)` rejected it. With `pinLength`
 * the last digit submits; without, a Continue key does.
 */
export function PinPad({
  emblem,
  title,
  message,
  isMessageError = false,
  pinLength,
  extraKey,
  onSubmit,
}) {
  const { t } = useTranslation();
  const dotsRef = useRef(null);
  const [pin, setPin] = useState('');
  const blockedSec = useBlockedSec();
  const submission = useMutation({
    mutationFn: async submittedPin => onSubmit(submittedPin),
    onError: () => dotsRef.current?.setValue(''),
    // The cache would otherwise keep the PIN as the mutation's variable.
    gcTime: 0,
    meta: { showsOwnError: true },
  });

  function changePin(nextPin) {
    setPin(nextPin);
    if (nextPin.length === pinLength) {
      submission.mutate(nextPin);
    }
  }

  function enterPin(nextPin) {
    if (!submission.isPending) {
      dotsRef.current.setValue(nextPin);
    }
  }

  function getErrorText() {
    if (blockedSec > 0) {
      return t('lock.blocked', { count: blockedSec });
    }
    const { error } = submission;
    return error && error.code !== 'pinBlocked' ? getErrorMessage(error) : null;
  }

  const errorText = getErrorText();
  const continueKey = !pinLength &&
    pin.length >= MIN_PIN_LENGTH && {
      icon: faCircleCheck,
      label: t('lock.continue'),
      onPress: () => submission.mutate(pin),
    };

  return (
    <View className="grow items-center justify-evenly gap-4">
      <View className="items-center">
        {emblem}
        <AppText role="heading" variant="title" className="text-center">
          {title}
        </AppText>
        <AppText
          role={errorText ? 'alert' : undefined}
          color={errorText || isMessageError ? 'danger' : 'textMuted'}
          className="mb-6 mt-1 text-center"
        >
          {errorText ?? message}
        </AppText>
        <PinDots
          ref={dotsRef}
          dotCount={pinLength ?? MAX_PIN_LENGTH}
          filledCount={pin.length}
          onTextChange={changePin}
        />
      </View>
      <Keypad
        extraKey={continueKey || extraKey}
        isDisabled={blockedSec > 0}
        onDigit={digit => enterPin(pin + digit)}
        onDelete={() => enterPin(pin.slice(0, -1))}
      />
    </View>
  );
}
