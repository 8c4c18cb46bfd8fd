import { faTag } from '@fortawesome/free-solid-svg-icons/faTag';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Chip } from '../../../components/Chip';
import { Icon } from '../../../components/Icon';
import { BottomSheet } from '../../../components/overlays/BottomSheet';
import { TextField } from '../../../components/TextField';
import { Touchable } from '../../../components/Touchable';
import { LABEL_SETTING } from '../../../constants/focus';
import {
  MAX_LABEL_LENGTH,
  normalizeLabel,
} from '../../../domain/focus/sessionPlan';
import { useRecentLabels } from '../../../hooks/focus/useSessionHistory';
import { useSetting } from '../../../hooks/useSetting';
import { getErrorMessage } from '../../../localization/getErrorMessage';

/** Saves each valid text as it is typed, so closing the sheet loses nothing. */
function LabelForm({ onDone }) {
  const { t } = useTranslation();
  const [label, setLabel] = useSetting(LABEL_SETTING);
  const [text, setText] = useState(label ?? '');
  const [error, setError] = useState(null);
  const recentLabels = useRecentLabels();

  function changeText(nextText) {
    setText(nextText);
    try {
      setLabel(normalizeLabel(nextText));
      setError(null);
    } catch (labelError) {
      setError(labelError);
    }
  }

  function chooseLabel(chosenLabel) {
    setLabel(chosenLabel);
    onDone();
  }

  return (
    <>
      <TextField
        label={t('focus.label.placeholder')}
        value={text}
        characterLimit={MAX_LABEL_LENGTH}
        error={error && getErrorMessage(error)}
        autoFocus={recentLabels.length === 0}
        selectTextOnFocus
        enterKeyHint="done"
        onChangeText={changeText}
        onSubmitEditing={() => !error && onDone()}
      />
      {recentLabels.length > 0 && (
        <View className="gap-2">
          <AppText variant="label" color="textMuted">
            {t('focus.label.recent')}
          </AppText>
          <View className="flex-row flex-wrap gap-2.5">
            {recentLabels.map(recentLabel => (
              <Chip
                key={recentLabel}
                label={recentLabel}
                variant={recentLabel === label ? 'selected' : 'outline'}
                onPress={() => chooseLabel(recentLabel)}
              />
            ))}
          </View>
        </View>
      )}
      <View className="mt-2 gap-1">
        <Button
          label={t('common.done')}
          disabled={error !== null}
          onPress={onDone}
        />
        {label !== null && (
          <Button
            label={t('focus.label.remove')}
            variant="text"
            onPress={() => chooseLabel(null)}
          />
        )}
      </View>
    </>
  );
}

export function LabelField() {
  const { t } = useTranslation();
  const [label] = useSetting(LABEL_SETTING);
  const [isEditing, setIsEditing] = useState(false);
  const closeSheet = () => setIsEditing(false);
  // Loads the labels before the sheet decides whether to open the keyboard.
  useRecentLabels();

  return (
    <>
      <Touchable
        aria-label={t('focus.label.button', {
          label: label ?? t('focus.label.none'),
        })}
        className="min-h-[52px] flex-row items-center gap-2.5 rounded-input border border-border bg-surface px-4"
        onPress={() => setIsEditing(true)}
      >
        <Icon icon={faTag} color={label ? 'primary' : 'textMuted'} />
        <AppText
          color={label ? 'text' : 'textMuted'}
          numberOfLines={1}
          className="flex-1"
        >
          {label ?? t('focus.label.placeholder')}
        </AppText>
        {label !== null && (
          <AppText variant="caption" color="textMuted">
            {t('focus.label.title')}
          </AppText>
        )}
      </Touchable>
      <BottomSheet
        isVisible={isEditing}
        title={t('focus.label.title')}
        onClose={closeSheet}
      >
        <LabelForm onDone={closeSheet} />
      </BottomSheet>
    </>
  );
}
