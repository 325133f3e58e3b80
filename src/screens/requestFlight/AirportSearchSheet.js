import { formatAirportLocation } from '@aurelane/domain/airports';
import { searchAirports } from '@aurelane/domain/airportSearch';
import { joinDetails } from '@aurelane/domain/text';
import { Fragment, useMemo, useState } from 'react';
import { View } from 'react-native';
import { Divider } from 'react-native-paper';

import { useRecentAirports } from './useRecentAirports';
import EmptyState from '../../components/EmptyState';
import IconTile from '../../components/IconTile';
import ListRow from '../../components/ListRow';
import SearchSheet from '../../components/SearchSheet';
import StatusChip from '../../components/StatusChip';

export default function AirportSearchSheet({ title, onSelect, onClose }) {
  const [query, setQuery] = useState('');
  const recentAirports = useRecentAirports();
  const matches = useMemo(() => searchAirports(query), [query]);
  const hasQuery = query.trim() !== '';
  const airports = hasQuery ? matches : recentAirports;
  const isRecent = (airport) => recentAirports.some(({ ident }) => ident === airport.ident);

  return (
    <SearchSheet title={title} searchLabel="City, airport or code" onChangeQuery={setQuery} onClose={onClose}>
      <View>
        {airports.map((airport, index) => (
          <Fragment key={airport.ident}>
            {index > 0 && <Divider bold />}
            <ListRow
              leading={<IconTile text={airport.code} />}
              title={airport.name}
              subtitle={joinDetails(formatAirportLocation(airport), airport.icao)}
              badge={isRecent(airport) && <StatusChip label="Recent" tone="accent" />}
              trailing={null}
              onPress={() => onSelect(airport.ident)}
            />
          </Fragment>
        ))}
      </View>
      {airports.length === 0 && (
        <EmptyState
          icon="search-outline"
          title={hasQuery ? 'No airports found' : 'Anywhere a jet can land'}
          message={
            hasQuery ? 'Check the spelling, or try the nearest city.' : 'Search by city, resort, airport name or code.'
          }
        />
      )}
    </SearchSheet>
  );
}
