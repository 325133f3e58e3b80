import { detectContentType, formatByteCount } from '@aurelane/domain/media';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, TextInput, View } from 'react-native';

import AttachSheet from './AttachSheet';
import { REFERENCE_ICONS } from './recordReferences';
import { EMPTY_DRAFT, useMessageDraft } from './useMessageDraft';
import FieldError from '../../components/FieldError';
import { fieldStyles, TEXT_INPUT_DEFAULTS } from '../../components/fieldStyles';
import IconButton from '../../components/IconButton';
import ListRow from '../../components/ListRow';
import { useServices } from '../../context/ServicesContext';
import { useSession } from '../../context/SessionContext';
import { sizes, spacing } from '../../styles/tokens';
import { assertStorableFile } from '../../utils/assertStorableFile';
import { useFormAction, useToastAction } from '../common/useAction';

function DraftItem({ onRemove, ...rowProps }) {
  return (
    <ListRow
      {...rowProps}
      trailing={
        <IconButton icon="close" label={`Remove ${rowProps.title}`} variant="plain" tone="subdued" onPress={onRemove} />
      }
      style={styles.item}
    />
  );
}

export default function Composer() {
  const { createId } = useServices();
  const { fileStore, mutationQueue } = useSession();
  const { form, draft } = useMessageDraft();
  const {
    field: { value: body, onChange },
    fieldState,
  } = useController({ control: form.control, name: 'body' });
  const [isAttaching, setIsAttaching] = useState(false);
  const { reference, attachment } = draft;

  const attachFile = useToastAction(async (pickFile) => {
    setIsAttaching(false);
    const file = await pickFile();
    if (file) {
      assertStorableFile(file.bytes);
      const messageId = createId();
      await fileStore.saveToOutbox(messageId, file.bytes);
      form.setValue('messageId', messageId);
      form.setValue('attachment', {
        name: file.name,
        contentType: detectContentType(file.bytes),
        byteCount: file.bytes.length,
      });
    }
  });

  const removeAttachment = useToastAction(async () => {
    form.setValue('attachment', null);
    await fileStore.deleteFromOutbox(draft.messageId);
  });

  const { submitForm, errorMessage } = useFormAction(form, async ({ mutationId, ...input }) => {
    await mutationQueue.replaceMutation(mutationId, 'sendMessage', {
      ...input,
      messageId: input.attachment ? input.messageId : createId(),
    });
    form.reset(EMPTY_DRAFT);
  });
  const canSend = body.trim() !== '' || Boolean(attachment || reference);

  return (
    <View style={styles.composer}>
      {reference && (
        <DraftItem
          icon={REFERENCE_ICONS[reference.type]}
          title={reference.title}
          subtitle={reference.subtitle}
          onRemove={() => form.setValue('reference', null)}
        />
      )}
      {attachment && (
        <DraftItem
          icon="attach"
          title={attachment.name}
          subtitle={formatByteCount(attachment.byteCount)}
          onRemove={removeAttachment.runAction}
        />
      )}
      <FieldError message={fieldState.error?.message ?? errorMessage} />
      <View style={styles.inputRow}>
        <IconButton
          icon="add"
          label="Attach a photo or file"
          isDisabled={Boolean(attachment) || attachFile.isPending}
          onPress={() => setIsAttaching(true)}
        />
        <TextInput
          {...TEXT_INPUT_DEFAULTS}
          aria-label="Message"
          placeholder="Message"
          multiline
          rows={body === '' ? 1 : undefined}
          value={body}
          onChangeText={onChange}
          style={[fieldStyles.input, fieldStyles.frame, styles.input]}
        />
        <IconButton
          icon="arrow-up"
          label="Send"
          variant={canSend ? 'accent' : 'filled'}
          isDisabled={!canSend}
          onPress={submitForm}
        />
      </View>
      {isAttaching && <AttachSheet onChoose={attachFile.runAction} onClose={() => setIsAttaching(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  composer: { gap: spacing.xxs, paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
  item: { minHeight: 0, paddingVertical: spacing.xxs },
  inputRow: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.xs },
  input: { flex: 1, maxHeight: 132, paddingTop: 11, paddingBottom: 11, borderRadius: sizes.touchTarget / 2 },
});
