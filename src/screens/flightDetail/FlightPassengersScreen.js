import { flightPassengersSchema } from '@aurelane/domain/flight';
import { formatTripLabel } from '@aurelane/domain/legFormat';
import { MAX_PAX_COUNT } from '@aurelane/domain/limits';
import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useForm, useWatch } from 'react-hook-form';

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
import ManifestEditor from '../passengers/ManifestEditor';

function ManifestForm({ flight }) {
  const navigation = useNavigation();
  const { functions } = useServices();
  const form = useForm({
    resolver: zodResolver(flightPassengersSchema),
    defaultValues: { flightId: flight.id, paxCount: flight.paxCount, passengerIds: flight.passengerIds },
  });
  const manifest = useWatch({ control: form.control });
  const { discardSheet, allowLeaving } = useDiscardGuard(form.formState.isDirty);
  const hasUnsentPassenger = useUnsentMutations().some(
    ({ type, input }) => type === 'createPassenger' && manifest.passengerIds.includes(input.passengerId),
  );

  const { submitForm, isPending, errorMessage } = useFormAction(form, async (values) => {
    await functions.callFunction('updateFlightPassengers', values);
    allowLeaving();
    navigation.goBack();
  });

  return (
    <Screen
      title="Who is flying"
      subtitle={formatTripLabel(flight.legs)}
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
        legs={flight.legs}
        maxPaxCount={Math.min(flight.seats, MAX_PAX_COUNT)}
        errorMessage={form.formState.errors.paxCount?.message}
        onChangeField={(name, value) => form.setValue(name, value, { shouldDirty: true })}
      />
      <Footnote>We tell operations as soon as you save.</Footnote>
      {discardSheet}
    </Screen>
  );
}

export default function FlightPassengersScreen({ route }) {
  const result = useRecord('flights', route.params.flightId);
  return result.record ? (
    <ManifestForm flight={result.record} />
  ) : (
    <FallbackScreen title="Who is flying" result={result} />
  );
}
