import { formatAirportLocation, getAirport } from '@aurelane/domain/airports';
import { joinDetails } from '@aurelane/domain/text';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import AirportSearchSheet from './AirportSearchSheet';
import FieldError from '../../components/FieldError';
import { fieldStyles } from '../../components/fieldStyles';
import IconButton from '../../components/IconButton';
import IconTile from '../../components/IconTile';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import { colors, layout, sizes, spacing } from '../../styles/tokens';

const ENDPOINTS = [
  { fieldName: 'fromIdent', label: 'From', prompt: 'Flying from', icon: 'radio-button-on' },
  { fieldName: 'toIdent', label: 'To', prompt: 'Flying to', icon: 'location-outline' },
];

function AirportRow({ endpoint, airport, onPress }) {
  return (
    <ListRow
      aria-label={airport ? `${endpoint.prompt} ${airport.name}` : endpoint.prompt}
      leading={<IconTile icon={endpoint.icon} text={airport?.code} isWide />}
      title={airport?.name ?? endpoint.prompt}
      subtitle={airport ? joinDetails(endpoint.label, formatAirportLocation(airport)) : 'City, airport or code'}
      trailing={null}
      onPress={onPress}
      style={styles.row}
    />
  );
}

export default function AirportPairField({ leg, errors, onChange }) {
  const [editedEndpoint, setEditedEndpoint] = useState(null);
  const errorMessage = errors?.fromIdent?.message ?? errors?.toIdent?.message;

  function selectAirport(ident) {
    onChange({ [editedEndpoint.fieldName]: ident });
    setEditedEndpoint(null);
  }

  return (
    <View style={layout.tightStack}>
      <View style={styles.frame}>
        <RowGroup style={errorMessage && fieldStyles.invalid}>
          {ENDPOINTS.map((endpoint) => (
            <AirportRow
              key={endpoint.fieldName}
              endpoint={endpoint}
              airport={getAirport(leg[endpoint.fieldName])}
              onPress={() => setEditedEndpoint(endpoint)}
            />
          ))}
        </RowGroup>
        <IconButton
          icon="swap-vertical"
          label="Swap airports"
          onPress={() => onChange({ fromIdent: leg.toIdent, toIdent: leg.fromIdent })}
          style={styles.swap}
        />
      </View>
      <FieldError message={errorMessage} />
      {editedEndpoint && (
        <AirportSearchSheet
          title={editedEndpoint.prompt}
          onSelect={selectAirport}
          onClose={() => setEditedEndpoint(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { justifyContent: 'center' },
  row: { marginRight: sizes.touchTarget },
  swap: { position: 'absolute', right: spacing.md, borderWidth: 1, borderColor: colors.outline },
});
