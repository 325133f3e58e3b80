import { MAX_PAX_COUNT } from '@aurelane/domain/limits';
import { getGivenName } from '@aurelane/domain/text';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { View } from 'react-native';

import PassengerPickerSheet from './PassengerPickerSheet';
import ReadinessList from './ReadinessList';
import { useSortedPassengers } from './usePassengers';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import ChoiceChip from '../../components/ChoiceChip';
import FieldError from '../../components/FieldError';
import Stepper from '../../components/Stepper';
import { useServices } from '../../context/ServicesContext';
import { layout } from '../../styles/tokens';

/** Edits `manifest`, `{ paxCount, passengerIds }`. Naming more people than the count raises the count. */
export default function ManifestEditor({ manifest, legs, maxPaxCount = MAX_PAX_COUNT, errorMessage, onChangeField }) {
  const { paxCount, passengerIds } = manifest;
  const navigation = useNavigation();
  const { createId } = useServices();
  const passengers = useSortedPassengers().records;
  const [isPicking, setIsPicking] = useState(false);
  const awaitedPassengerIdRef = useRef(null);
  const findPassenger = (passengerId) => passengers.find(({ id }) => id === passengerId);

  function togglePassenger(passengerId) {
    const nextIds = passengerIds.includes(passengerId)
      ? passengerIds.filter((id) => id !== passengerId)
      : [...passengerIds, passengerId];
    onChangeField('passengerIds', nextIds);
    onChangeField('paxCount', Math.max(paxCount, nextIds.length));
  }

  function createPassenger() {
    setIsPicking(false);
    awaitedPassengerIdRef.current = createId();
    navigation.navigate('PassengerEditor', { newPassengerId: awaitedPassengerIdRef.current });
  }

  // A passenger who is created from here joins the trip as soon as they are saved.
  useEffect(() => {
    const newPassenger = findPassenger(awaitedPassengerIdRef.current);
    if (newPassenger) {
      awaitedPassengerIdRef.current = null;
      togglePassenger(newPassenger.id);
    }
  });

  return (
    <>
      <Card>
        <View style={layout.wrappingSpreadRow}>
          <AppText variant="label">Passengers</AppText>
          <Stepper
            value={paxCount}
            min={Math.max(1, passengerIds.length)}
            max={maxPaxCount}
            decreaseLabel="Fewer passengers"
            increaseLabel="More passengers"
            onChange={(count) => onChangeField('paxCount', count)}
          />
        </View>
        <View style={layout.chipRow}>
          {passengerIds.map((id) => (
            <ChoiceChip
              key={id}
              label={getGivenName(findPassenger(id)?.fullName ?? 'Deleted')}
              isSelected
              onPress={() => togglePassenger(id)}
            />
          ))}
          <ChoiceChip role="button" label="+ Add" aria-label="Choose passengers" onPress={() => setIsPicking(true)} />
        </View>
        <FieldError message={errorMessage} />
        {isPicking && (
          <PassengerPickerSheet
            passengers={passengers}
            selectedIds={passengerIds}
            maxCount={maxPaxCount}
            onToggle={togglePassenger}
            onCreate={createPassenger}
            onClose={() => setIsPicking(false)}
          />
        )}
      </Card>
      <ReadinessList
        manifest={manifest}
        legs={legs}
        shouldHideReady
        onAddNames={legs.length > 0 && (() => setIsPicking(true))}
      />
    </>
  );
}
