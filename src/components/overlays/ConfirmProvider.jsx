import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { ConfirmContext } from '../../context/FeedbackContext';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { Overlay } from './Overlay';
import { Scrim } from './Scrim';

function ConfirmDialog({ request, onAnswer }) {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  const cancelRequest = () => onAnswer(false);

  return (
    <Modal
      isVisible
      coverScreen={false}
      animationIn="fadeIn"
      animationInTiming={isMotionReduced ? 1 : 160}
      backdropTransitionInTiming={isMotionReduced ? 1 : 160}
      backdropOpacity={1}
      customBackdrop={<Scrim onPress={cancelRequest} />}
      onBackButtonPress={cancelRequest}
      useNativeDriver
    >
      <Card
        role="alertdialog"
        aria-label={request.title}
        onAccessibilityEscape={cancelRequest}
        className="max-h-[90%] w-full max-w-[340px] self-center"
      >
        <ScrollView contentContainerClassName="p-5 pb-3">
          <AppText role="heading" variant="title" className="text-center">
            {request.title}
          </AppText>
          <AppText color="textSecondary" className="mt-2 text-center">
            {request.message}
          </AppText>
          <View className="mt-5 gap-1">
            <Button
              label={request.confirmLabel}
              variant={request.isDestructive ? 'danger' : 'primary'}
              onPress={() => onAnswer(true)}
            />
            <Button
              label={request.cancelLabel ?? t('common.cancel')}
              variant="text"
              onPress={cancelRequest}
            />
          </View>
        </ScrollView>
      </Card>
    </Modal>
  );
}

export function ConfirmProvider({ children }) {
  const [requests, setRequests] = useState([]);

  const confirm = useCallback(
    options =>
      new Promise(resolve => {
        setRequests(pending => [...pending, { ...options, resolve }]);
      }),
    [],
  );

  const [request] = requests;
  function answerRequest(isConfirmed) {
    setRequests(pending => pending.filter(other => other !== request));
    request.resolve(isConfirmed);
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {request && (
        <Overlay>
          <ConfirmDialog request={request} onAnswer={answerRequest} />
        </Overlay>
      )}
    </ConfirmContext>
  );
}
