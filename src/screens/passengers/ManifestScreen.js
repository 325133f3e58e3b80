import { flightPassengersSchema } from '@aurelane/domain/flight';
import { requestPassengersSchema } from '@aurelane/domain/flightRequest';
import { formatTripLabel } from '@aurelane/domain/legFormat';
import { MAX_PAX_COUNT } from '@aurelane/domain/limits';
import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useForm, useWatch } from 'react-hook-form';

import ManifestEditor from './ManifestEditor';
import FieldError from '../../components/FieldError';
import Footnote from '../../components/Footnote';
import { useUnsentMutations } from '../../context/mutationHooks';
import { useRecord } from '../../context/queryHooks';
import { useServices } from '../../context/ServicesContext';
import FallbackScreen from '../common/FallbackScreen';
import OnlineButton from '../common/OnlineButton';
import Screen from '../common/Screen';
import { useFormAction } from '../common/useAction';
import { useDiscardGuard } from '../common/useDiscardGuard';

const OPERATIONS_BY_RECORD_TYPE = {
  flight: {
    path: 'flights',
    functionName: 'updateFlightPassengers',
    schema: flightPassengersSchema,
    idName: 'flightId',
  },
  request: {
    path: 'flightRequests',
    functionName: 'updateRequestPassengers',
    schema: requestPassengersSchema,
    idName: 'requestId',
  },
};

function ManifestForm({ trip, operation: { functionName, schema, idName } }) {
  const navigation = useNavigation();
  const { functions } = useServices();
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { [idName]: trip.id, paxCount: trip.paxCount, passengerIds: trip.passengerIds },
  });
  const manifest = useWatch({ control: form.control });
  const { discardSheet, allowLeaving } = useDiscardGuard(form.formState.isDirty);
  const hasUnsentPassenger = useUnsentMutations().some(
    ({ type, input }) => type === 'createPassenger' && manifest.passengerIds.includes(input.passengerId),
  );

  const { submitForm, isPending, errorMessage } = useFormAction(form, async (values) => {
    await functions.callFunction(functionName, values);
    allowLeaving();
    navigation.goBack();
  });

  return (
    <Screen
      title="Who is flying"
      subtitle={formatTripLabel(trip.legs)}
      footer={
        <>
          <FieldError message={errorMessage} />
          {hasUnsentPassenger && <Footnote>Waiting for a new passenger’s details to send.</Footnote>}
          <OnlineButton
            label="Save passengers"
            offlineMessage="Reconnect to change passengers."
            isDisabled={hasUnsentPassenger}
            isPending={isPending}
            onPress={submitForm}
          />
        </>
      }
    >
      <ManifestEditor
        manifest={manifest}
        legs={trip.legs}
        maxPaxCount={Math.min(trip.seats ?? MAX_PAX_COUNT, MAX_PAX_COUNT)}
        errorMessage={form.formState.errors.paxCount?.message}
        onChangeField={(name, value) => form.setValue(name, value, { shouldDirty: true })}
      />
      <Footnote>We tell operations as soon as you save.</Footnote>
      {discardSheet}
    </Screen>
  );
}

/** Changes the passengers of an open request or a confirmed flight. */
export default function ManifestScreen({ route }) {
  const operation = OPERATIONS_BY_RECORD_TYPE[route.params.recordType];
  const result = useRecord(operation.path, route.params.recordId);
  return result.record ? (
    <ManifestForm trip={result.record} operation={operation} />
  ) : (
    <FallbackScreen title="Who is flying" result={result} />
  );
}
