import { messageDraftSchema } from '@aurelane/domain/message';
import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { useSession } from '../../context/SessionContext';
import { logFailure } from '../../utils/logFailure';

const DRAFT_NAME = 'message';

/** An attachment's file is in the outbox under `messageId`. `mutationId` names the refused message being edited. */
export const EMPTY_DRAFT = { body: '', reference: null, attachment: null, messageId: null, mutationId: null };

/** The composer's form. It is kept in storage, and filled by "Ask about this" or by editing a refused message. */
export function useMessageDraft() {
  const navigation = useNavigation();
  const { question, editedMutationId } = useRoute().params ?? {};
  const { draftStorage, mutationQueue } = useSession();
  const form = useForm({
    resolver: zodResolver(messageDraftSchema.loose()),
    mode: 'onChange',
    defaultValues: EMPTY_DRAFT,
  });
  const { getValues, reset } = form;
  const draft = useWatch({ control: form.control });
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    draftStorage
      .getItem(DRAFT_NAME)
      .then((storedDraft) => storedDraft && getValues('body') === '' && reset(storedDraft), logFailure('Draft read'))
      .then(() => setIsRestored(true));
  }, [draftStorage, getValues, reset]);

  useEffect(() => {
    if (isRestored) {
      draftStorage.setItem(DRAFT_NAME, draft).catch(logFailure('Draft write'));
    }
  }, [draft, draftStorage, isRestored]);

  useEffect(() => {
    if (isRestored && question) {
      reset({ ...getValues(), reference: question.reference, body: getValues('body') || question.suggestedBody });
      navigation.setParams({ question: undefined });
    }
  }, [getValues, isRestored, navigation, question, reset]);

  useEffect(() => {
    const mutation = mutationQueue.getState().mutations.find(({ id }) => id === editedMutationId);
    if (isRestored && mutation) {
      const body = [...new Set([mutation.input.body, getValues('body')])].filter(Boolean).join('\n');
      reset({ ...mutation.input, body, mutationId: mutation.id });
      navigation.setParams({ editedMutationId: undefined });
    }
  }, [editedMutationId, getValues, isRestored, mutationQueue, navigation, reset]);

  return { form, draft };
}
