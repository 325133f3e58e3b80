import { getAirport } from '@aurelane/domain/airports';
import { formatClockTime, formatTripDate } from '@aurelane/domain/dateFormat';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import DepartureSheet from './DepartureSheet';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import FieldError from '../../components/FieldError';
import { fieldStyles } from '../../components/fieldStyles';
import { layout } from '../../styles/tokens';
import { useCurrentTime } from '../common/useCurrentTime';

export default function DepartureField({ label, leg, previousLeg, errors, onChange }) {
  const [isEditing, setIsEditing] = useState(false);
  const currentTime = useCurrentTime();
  const { departLocalTime } = leg;
  const airport = getAirport(leg.fromIdent);
  const zoneName = airport ? `${airport.municipality || airport.name} time` : 'local time';
  const errorMessage = errors?.departLocalTime?.message;

  function saveDeparture(localTime) {
    onChange({ departLocalTime: localTime });
    setIsEditing(false);
  }

  return (
    <View style={[layout.fill, layout.tightStack]}>
      <Card onPress={() => setIsEditing(true)} style={[styles.card, errorMessage && fieldStyles.invalid]}>
        <AppText variant="section">{label}</AppText>
        <AppText variant="heading" tone={departLocalTime ? 'default' : 'subdued'}>
          {departLocalTime ? formatTripDate(departLocalTime, currentTime) : 'Add date'}
        </AppText>
        <AppText variant="caption" style={styles.time}>
          {departLocalTime ? `${formatClockTime(departLocalTime)} ${zoneName}` : `In ${zoneName}`}
        </AppText>
      </Card>
      <FieldError message={errorMessage} />
      {isEditing && (
        <DepartureSheet
          title={label}
          initialLocalTime={departLocalTime}
          previousLocalTime={previousLeg?.departLocalTime}
          timeZone={airport?.timeZone}
          zoneName={zoneName}
          currentTime={currentTime}
          onSave={saveDeparture}
          onClose={() => setIsEditing(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { ...layout.tightStack, flexGrow: 1 },
  time: { fontSize: 12 },
});
