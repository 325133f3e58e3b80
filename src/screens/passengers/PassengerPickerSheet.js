import { filterByText } from '@aurelane/domain/text';
import { useState } from 'react';

import PassengerRow from './PassengerRow';
import Footnote from '../../components/Footnote';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import SearchSheet from '../../components/SearchSheet';
import SelectionMark from '../../components/SelectionMark';

const MAX_ROW_COUNT = 20;

export default function PassengerPickerSheet({ passengers, selectedIds, maxCount, onToggle, onCreate, onClose }) {
  const [query, setQuery] = useState('');
  const matches = filterByText(passengers, query, (passenger) => passenger.fullName);
  const isFull = selectedIds.length >= maxCount;

  return (
    <SearchSheet
      title="Who is flying?"
      searchLabel="Search passengers"
      closeLabel="Done"
      shouldFocus={false}
      onChangeQuery={setQuery}
      onClose={onClose}
    >
      {isFull && <Footnote>All {maxCount} seats are taken.</Footnote>}
      <RowGroup>
        {!isFull && <ListRow icon="person-add-outline" title="New passenger" onPress={onCreate} />}
        {matches.slice(0, MAX_ROW_COUNT).map((passenger) => {
          const isSelected = selectedIds.includes(passenger.id);
          return (
            <PassengerRow
              key={passenger.id}
              passenger={passenger}
              role="checkbox"
              aria-checked={isSelected}
              disabled={isFull && !isSelected}
              trailing={<SelectionMark isSelected={isSelected} />}
              onPress={() => onToggle(passenger.id)}
            />
          );
        })}
      </RowGroup>
      {matches.length > MAX_ROW_COUNT && (
        <Footnote>Search to find the other {matches.length - MAX_ROW_COUNT}.</Footnote>
      )}
    </SearchSheet>
  );
}
