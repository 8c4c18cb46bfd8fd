import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getTextLength } from '../../domain/text';
import { getErrorMessage } from '../../localization/getErrorMessage';
import { Button } from '../Button';
import { TextField } from '../TextField';
import { BottomSheet } from './BottomSheet';

function PromptForm({
  initialValue = '',
  submitLabel,
  allowsEmpty = false,
  onSubmit,
  onClose,
  ...fieldProps
}) {
  const { t } = useTranslation();
  const [value, setValue] = useState(initialValue);
  const submission = useMutation({
    mutationFn: async () => onSubmit(value),
    onSuccess: () => onClose(),
    meta: { showsOwnError: true },
  });
  const isValid =
    (allowsEmpty || value.trim() !== '') &&
    getTextLength(value.trim()) <= fieldProps.characterLimit;

  function submitValue() {
    if (isValid && !submission.isPending) {
      submission.mutate();
    }
  }

  return (
    <>
      <TextField
        autoFocus
        value={value}
        onChangeText={text => {
          setValue(text);
          submission.reset();
        }}
        onSubmitEditing={submitValue}
        error={submission.error && getErrorMessage(submission.error)}
        {...fieldProps}
      />
      <Button
        label={submitLabel ?? t('common.save')}
        disabled={!isValid}
        onPress={submitValue}
      />
    </>
  );
}

/**
 * Asks for one piece of text up to `characterLimit`. It closes when
 * `onSubmit(value)` resolves, and shows the error beside the field if not.
 */
export function PromptSheet({ isVisible, title, ...formProps }) {
  return (
    <BottomSheet
      isVisible={isVisible}
      title={title}
      onClose={formProps.onClose}
    >
      <PromptForm {...formProps} />
    </BottomSheet>
  );
}
