import { Button, Group, Modal, Stack, Text } from '@mantine/core';
import { use, useState } from 'react';
import { FormProvider } from 'react-hook-form';

import { CloseDialogContext } from './DialogButton';
import DiscardPrompt from './DiscardPrompt';
import { useOperationCall } from './useOperationCall';
import { useSchemaForm } from './useSchemaForm';
import { useUnsavedGuard } from './useUnsavedGuard';
import Notice from '../components/Notice';
import { ClientContext } from '../data/contexts';
import { showSuccess, showWarning } from '../utils/toasts';

const UNCERTAIN_RESULT_TEXT = 'Your earlier attempt may have been saved in place of this one. Check the saved values.';

/**
 * The form for one staff `operation`, inside a DialogButton. `onBeforeCall(client, values)` runs once the values are
 * valid, and `onSuccess(input)` after the call.
 */
export default function FormDialog({
  title,
  description,
  size = 520,
  operation,
  schema,
  defaultValues,
  submitLabel,
  successText,
  isDestructive,
  onBeforeCall,
  onSuccess,
  children,
}) {
  const client = use(ClientContext);
  const closeDialog = use(CloseDialogContext);
  const sendInput = useOperationCall(operation);
  const [isCloseRequested, setIsCloseRequested] = useState(false);
  const { form, submitForm, isDirty, isSubmitting, failureText } = useSchemaForm({
    schema,
    defaultValues,
    async onSubmit(input, { getValues }) {
      await onBeforeCall?.(client, getValues());
      const { isResultCertain } = await sendInput(input);
      if (isResultCertain) {
        showSuccess(successText);
      } else {
        showWarning(UNCERTAIN_RESULT_TEXT);
      }
      closeDialog();
      onSuccess?.(input);
    },
  });
  const blocker = useUnsavedGuard(isDirty && !isSubmitting);

  function requestClose() {
    if (isSubmitting) {
      return;
    }
    if (isDirty) {
      setIsCloseRequested(true);
    } else {
      closeDialog();
    }
  }

  function keepEditing() {
    setIsCloseRequested(false);
    blocker.reset?.();
  }

  function discardChanges() {
    blocker.proceed?.();
    closeDialog();
  }

  return (
    <Modal opened onClose={requestClose} title={title} size={size}>
      <FormProvider {...form}>
        <form noValidate onSubmit={submitForm}>
          <Stack gap="sm">
            {description && <Text c="dimmed">{description}</Text>}
            {children}
          </Stack>
          <Stack className="dialog-footer" gap="sm">
            {failureText && <Notice tone="danger">{failureText}</Notice>}
            {isCloseRequested || blocker.state === 'blocked' ? (
              <DiscardPrompt onKeep={keepEditing} onDiscard={discardChanges} />
            ) : (
              <Group justify="flex-end" gap="xs">
                <Button variant="default" disabled={isSubmitting} onClick={requestClose}>
                  {isDestructive ? 'Go back' : 'Cancel'}
                </Button>
                <Button type="submit" variant={isDestructive ? 'danger' : undefined} loading={isSubmitting}>
                  {submitLabel}
                </Button>
              </Group>
            )}
          </Stack>
        </form>
      </FormProvider>
    </Modal>
  );
}
