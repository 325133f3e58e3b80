import { ACCEPTED_CONTENT_TYPES, buildIssuedKey } from '@aurelane/domain/media';
import { staffMessageSchema } from '@aurelane/domain/message';
import { ActionIcon, Button, FileButton, Group, Pill, Stack } from '@mantine/core';
import { getHotkeyHandler } from '@mantine/hooks';
import { use, useRef, useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { IoAttach } from 'react-icons/io5';

import Notice from '../../components/Notice';
import { ClientContext } from '../../data/contexts';
import { uploadFile } from '../../data/files';
import { callOperation } from '../../data/firebaseClient';
import DiscardPrompt from '../../forms/DiscardPrompt';
import { MultilineField } from '../../forms/fields';
import { useSchemaForm } from '../../forms/useSchemaForm';
import { useUnsavedGuard } from '../../forms/useUnsavedGuard';
import { useNewId } from '../../hooks/useNewId';

export default function ReplyForm({ userId, onSent }) {
  const client = use(ClientContext);
  const [file, setFile] = useState(null);
  const resetPickerRef = useRef(null);
  const blankValues = { userId, body: '', attachmentName: null };
  const { form, submitForm, isDirty, isSubmitting, failureText } = useSchemaForm({
    schema: staffMessageSchema,
    defaultValues: { ...blankValues, messageId: useNewId() },
    async onSubmit(input, { reset }) {
      if (file) {
        await uploadFile(client, buildIssuedKey(userId, input.messageId), file);
      }
      await callOperation(client, 'sendStaffMessage', input);
      setFile(null);
      reset({ ...blankValues, messageId: crypto.randomUUID() });
      onSent();
    },
  });
  const blocker = useUnsavedGuard(isDirty);
  const errorText = failureText ?? (form.formState.errors.attachmentName && 'That file’s name is too long.');

  // A stored message or file never changes, so a reply that is edited after a failed attempt needs another ID.
  function renewMessageId() {
    form.setValue('messageId', crypto.randomUUID());
  }

  function selectFile(selectedFile) {
    setFile(selectedFile);
    renewMessageId();
    form.setValue('attachmentName', selectedFile?.name ?? null, { shouldDirty: true });
    form.clearErrors();
    resetPickerRef.current();
  }

  return (
    <FormProvider {...form}>
      <Stack component="form" noValidate onSubmit={submitForm} p="sm" gap="xs">
        {blocker.state === 'blocked' && <DiscardPrompt onKeep={blocker.reset} onDiscard={blocker.proceed} />}
        {errorText && <Notice tone="danger">{errorText}</Notice>}
        {file && (
          <Group>
            <Pill
              size="md"
              bg="dark.6"
              withRemoveButton
              onRemove={() => selectFile(null)}
              removeButtonProps={{ 'aria-label': 'Remove the attachment', 'aria-hidden': false, tabIndex: 0 }}
            >
              {file.name}
            </Pill>
          </Group>
        )}
        <Group gap="xs" align="flex-start">
          <FileButton onChange={selectFile} resetRef={resetPickerRef} accept={ACCEPTED_CONTENT_TYPES.join(',')}>
            {(buttonProps) => (
              <ActionIcon
                {...buttonProps}
                variant="default"
                size={36}
                radius="xl"
                aria-label="Attach a file"
                disabled={isSubmitting}
              >
                <IoAttach size={20} />
              </ActionIcon>
            )}
          </FileButton>
          <MultilineField
            name="body"
            aria-label="Reply"
            placeholder="Write a reply. Ctrl or ⌘ + Enter sends it"
            minRows={1}
            flex={1}
            readOnly={isSubmitting}
            onInput={renewMessageId}
            onKeyDown={getHotkeyHandler([['mod+Enter', submitForm]])}
          />
          <Button type="submit" loading={isSubmitting}>
            Send
          </Button>
        </Group>
      </Stack>
    </FormProvider>
  );
}
