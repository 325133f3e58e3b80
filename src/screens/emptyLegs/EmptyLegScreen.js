import { formatCountdown } from '@aurelane/domain/duration';
import { isEmptyLegAvailable } from '@aurelane/domain/emptyLeg';
import { MAX_PAX_COUNT } from '@aurelane/domain/limits';

import EmptyLegCard from './EmptyLegCard';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import FieldError from '../../components/FieldError';
import Footnote from '../../components/Footnote';
import { useRecord } from '../../context/queryHooks';
import QueryFallback from '../common/QueryFallback';
import Screen from '../common/Screen';
import { useFormAction } from '../common/useAction';
import { useCurrentTime } from '../common/useCurrentTime';
import { useDiscardGuard } from '../common/useDiscardGuard';
import ManifestEditor from '../passengers/ManifestEditor';
import NotesField from '../requestFlight/NotesField';
import { useRequestForm } from '../requestFlight/useRequestForm';
import { useSubmitRequest } from '../requestFlight/useSubmitRequest';

function EmptyLegRequestForm({ emptyLeg, draft, mutationId, currentTime }) {
  const { form, values, errors, isDirty, setField } = useRequestForm({
    ...draft,
    legs: [emptyLeg],
    emptyLegId: emptyLeg.id,
  });
  const { discardSheet, allowLeaving } = useDiscardGuard(isDirty);
  const { submitForm, isPending, errorMessage } = useFormAction(form, useSubmitRequest(mutationId, allowLeaving));

  return (
    <Screen
      title="Empty leg"
      subtitle={`Open for ${formatCountdown(emptyLeg.expiresAt - currentTime)}`}
      footer={
        <>
          <FieldError message={errors.legs?.[0].departLocalTime?.message ?? errorMessage} />
          <Button label="Request" isPending={isPending} onPress={submitForm} />
        </>
      }
    >
      <EmptyLegCard emptyLeg={emptyLeg} currentTime={currentTime} />
      <ManifestEditor
        manifest={values}
        legs={[emptyLeg]}
        maxPaxCount={Math.min(emptyLeg.seats, MAX_PAX_COUNT)}
        errorMessage={errors.paxCount?.message}
        onChangeField={setField}
      />
      <NotesField control={form.control} />
      <Footnote>The price is for the whole aircraft. The first member to accept a quote takes the leg.</Footnote>
      {discardSheet}
    </Screen>
  );
}

export default function EmptyLegScreen({ navigation, route }) {
  const { emptyLegId, draft, mutationId } = route.params;
  const currentTime = useCurrentTime();
  const result = useRecord('emptyLegs', emptyLegId, { isRootPath: true });
  const emptyLeg = result.record;

  if (emptyLeg && isEmptyLegAvailable(emptyLeg, currentTime)) {
    return <EmptyLegRequestForm emptyLeg={emptyLeg} draft={draft} mutationId={mutationId} currentTime={currentTime} />;
  }
  const requestCharter = () =>
    navigation.replace('RequestFlight', { draft: { ...draft, legs: [emptyLeg], emptyLegId: null }, mutationId });
  return (
    <Screen title="Empty leg">
      {emptyLeg ? (
        <EmptyState
          title="This leg has gone"
          message="It was taken, withdrawn or has expired. We can quote the same route as a charter."
          actionLabel="Request this route"
          onAction={requestCharter}
        />
      ) : (
        <QueryFallback result={result} />
      )}
    </Screen>
  );
}
