import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { useToast } from '../../context/FeedbackContext';
import { useServices } from '../../context/ServicesContext';
import { useLockMethods, usePinReset } from '../../hooks/lock/useLock';
import { PinPad } from './components/PinPad';

/** `route.params.action` is 'enable', 'change' or 'disable'. */
export function PinSetupScreen({ route, navigation }) {
  const { action } = route.params;
  const { t } = useTranslation();
  const { lock } = useServices();
  const showToast = useToast();
  const { data: methods } = useLockMethods();
  const [step, setStep] = useState(action === 'enable' ? 'choose' : 'verify');
  const [chosenPin, setChosenPin] = useState(null);

  function finishSetup(completedAction) {
    showToast({ message: t(`lock.setup.done.${completedAction}`) });
    navigation.popTo('Tabs', { screen: 'Settings' });
  }
  const resetPin = usePinReset(() => finishSetup('disable'));

  async function verifyPin(pin) {
    if (action === 'disable') {
      await lock.disableWithPin(pin);
      finishSetup(action);
    } else {
      await lock.verifyPin(pin);
      setStep('choose');
    }
  }

  function choosePin(pin) {
    setChosenPin(pin);
    setStep('repeat');
  }

  async function repeatPin(pin) {
    if (pin === chosenPin) {
      await lock.setPin(pin);
      finishSetup(action);
    } else {
      setStep('chooseAgain');
    }
  }

  const padProps = {
    verify: { onSubmit: verifyPin, pinLength: methods?.pinLength },
    choose: { onSubmit: choosePin },
    chooseAgain: { onSubmit: choosePin, isMessageError: true },
    repeat: { onSubmit: repeatPin, pinLength: chosenPin?.length },
  }[step];

  return (
    <Screen>
      <ScreenHeader title={t(`lock.setup.header.${action}`)} />
      <ScreenScrollView>
        <PinPad
          key={step}
          title={t(`lock.setup.${step}.title`)}
          message={t(`lock.setup.${step}.message`)}
          {...padProps}
        />
        {step === 'verify' && (
          <Button
            label={t('lock.forgotten')}
            variant="text"
            size="medium"
            onPress={resetPin}
          />
        )}
      </ScreenScrollView>
    </Screen>
  );
}
