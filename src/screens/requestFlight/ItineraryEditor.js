import { MAX_LEG_COUNT } from '@aurelane/domain/limits';
import { Fragment } from 'react';
import { View } from 'react-native';

import AirportPairField from './AirportPairField';
import DepartureField from './DepartureField';
import { appendLeg, updateLeg } from './requestDrafts';
import Button from '../../components/Button';
import SectionTitle from '../../components/SectionTitle';
import { layout } from '../../styles/tokens';

const MIN_MULTI_CITY_LEG_COUNT = 2;

export default function ItineraryEditor({ legs, errors, tripType, onChange }) {
  const getFieldProps = (legIndex) => ({
    leg: legs[legIndex],
    errors: errors?.[legIndex],
    onChange: (changes) => onChange(updateLeg(legs, legIndex, changes)),
  });

  if (tripType !== 'multiCity') {
    return (
      <>
        <AirportPairField {...getFieldProps(0)} />
        <View style={layout.columns}>
          <DepartureField label="Depart" {...getFieldProps(0)} />
          {legs.length > 1 && <DepartureField label="Return" previousLeg={legs[0]} {...getFieldProps(1)} />}
        </View>
      </>
    );
  }

  const canRemove = legs.length > MIN_MULTI_CITY_LEG_COUNT;
  const removeLeg = (legIndex) => onChange(legs.filter((_, index) => index !== legIndex));
  return (
    <>
      {legs.map((_, legIndex) => (
        <Fragment key={legIndex}>
          <SectionTitle
            title={`Flight ${legIndex + 1}`}
            actionLabel="Remove"
            onAction={canRemove && (() => removeLeg(legIndex))}
          />
          <AirportPairField {...getFieldProps(legIndex)} />
          <View style={layout.columns}>
            <DepartureField label="Depart" previousLeg={legs[legIndex - 1]} {...getFieldProps(legIndex)} />
          </View>
        </Fragment>
      ))}
      {legs.length < MAX_LEG_COUNT && (
        <Button label="Add a flight" icon="add" variant="outline" onPress={() => onChange(appendLeg(legs))} />
      )}
    </>
  );
}
