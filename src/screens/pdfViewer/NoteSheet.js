import { textSchema } from '@aurelane/domain/fieldSchemas';
import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import Button from '../../components/Button';
import FormTextField from '../../components/FormTextField';
import Sheet from '../../components/Sheet';

const noteFormSchema = z.object({ text: textSchema.min(1, 'Write a note first.') });

/** Edits a note, which is new if `savedText` is empty. Dismissing the sheet saves what was typed. */
export default function NoteSheet({ savedText, onSave, onDelete, onClose }) {
  const [sheetKey, setSheetKey] = useState(0);
  const { control, getValues, handleSubmit } = useForm({
    resolver: zodResolver(noteFormSchema),
    defaultValues: { text: savedText },
  });
  const isNew = savedText === '';

  function saveNote({ text }) {
    if (text !== savedText) {
      onSave(text);
    }
    onClose();
  }

  function deleteNote() {
    onDelete();
    onClose();
  }

  function dismissSheet() {
    if (getValues('text').trim() === '') {
      onClose();
      return;
    }
    // A swipe has already moved the sheet off screen, so invalid text remounts it to show the error.
    handleSubmit(saveNote, () => setSheetKey(sheetKey + 1))();
  }

  return (
    <Sheet
      key={sheetKey}
      title={isNew ? 'New note' : 'Edit note'}
      message="Only you can see it, on this phone."
      onClose={dismissSheet}
    >
      <FormTextField control={control} name="text" label="Your note" multiline InputComponent={BottomSheetTextInput} />
      <Button label="Save note" onPress={handleSubmit(saveNote)} />
      {!isNew && <Button label="Delete note" variant="danger" onPress={deleteNote} />}
    </Sheet>
  );
}
