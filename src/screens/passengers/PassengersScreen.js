import { MAX_PASSENGER_COUNT } from '@aurelane/domain/limits';
import { filterByText } from '@aurelane/domain/text';
import { useState } from 'react';

import PassengerRow from './PassengerRow';
import PassengerStatusChip, { getPassengerStatus } from './PassengerStatusChip';
import { useSortedPassengers } from './usePassengers';
import EmptyState from '../../components/EmptyState';
import Footnote from '../../components/Footnote';
import IconButton from '../../components/IconButton';
import SearchField from '../../components/SearchField';
import { useToast } from '../../context/ToastContext';
import { getErrorMessage } from '../../utils/errorMessages';
import RecordList from '../common/RecordList';
import Screen from '../common/Screen';
import { useToday } from '../common/useToday';

export default function PassengersScreen({ navigation }) {
  const result = useSortedPassengers();
  const today = useToday();
  const showToast = useToast();
  const [query, setQuery] = useState('');
  const hasPassengers = result.records.length > 0;

  function addPassenger() {
    if (result.records.length >= MAX_PASSENGER_COUNT) {
      showToast(getErrorMessage({ reason: 'passenger-limit' }));
    } else {
      navigation.navigate('PassengerEditor');
    }
  }

  return (
    <Screen
      title="Passengers"
      trailing={<IconButton icon="add" label="Add passenger" onPress={addPassenger} />}
      isScrollable={false}
    >
      <RecordList
        result={result}
        items={filterByText(result.records, query, (passenger) => passenger.fullName)}
        shape="row"
        pinnedHeader={hasPassengers && <SearchField label="Search passengers" value={query} onChangeText={setQuery} />}
        renderItem={(passenger) => (
          <PassengerRow
            passenger={passenger}
            badge={getPassengerStatus(passenger, today) && <PassengerStatusChip passenger={passenger} today={today} />}
            onPress={() => navigation.navigate('PassengerEditor', { passengerId: passenger.id })}
          />
        )}
        footer={<Footnote icon="lock-closed">ID numbers and scans are stored encrypted.</Footnote>}
        empty={
          hasPassengers ? (
            <EmptyState
              icon="search-outline"
              title="No one by that name"
              message="Check the spelling, or add them."
              actionLabel="Add a passenger"
              onAction={addPassenger}
            />
          ) : (
            <EmptyState
              icon="people-outline"
              message="Save the people you fly with, and add them to a trip in one tap."
              actionLabel="Add a passenger"
              onAction={addPassenger}
            />
          )
        }
      />
    </Screen>
  );
}
