import { legInputSchema } from '@aurelane/domain/flightRequest';
import { expandLeg } from '@aurelane/domain/leg';

import ItineraryEditor from './ItineraryEditor';
import NotesField from './NotesField';
import ShortNoticeHelp from './ShortNoticeHelp';
import TripEstimate from './TripEstimate';
import { useRequestForm } from './useRequestForm';
import { useSubmitRequest } from './useSubmitRequest';
import Button from '../../components/Button';
import FieldError from '../../components/FieldError';
import SegmentTabs from '../../components/SegmentTabs';
import { useRecord } from '../../context/queryHooks';
import Screen from '../common/Screen';
import { useFormAction } from '../common/useAction';
import { useDiscardGuard } from '../common/useDiscardGuard';
import ManifestEditor from '../passengers/ManifestEditor';

const TRIP_TYPE_OPTIONS = [
  { value: 'oneWay', label: 'One way' },
  { value: 'roundTrip', label: 'Round trip' },
  { value: 'multiCity', label: 'Multi-city' },
];

export default function RequestFlightScreen({ route }) {
  const { draft = {}, mutationId } = route.params ?? {};
  const { form, values, errors, isDirty, tripType, changeTripType, setField, setLegs } = useRequestForm(draft);
  const { discardSheet, allowLeaving } = useDiscardGuard(isDirty);
  const { submitForm, isPending, errorMessage } = useFormAction(form, useSubmitRequest(mutationId, allowLeaving));
  const hasFieldErrors = Object.keys(errors).length > 0;
  const completeLegs = values.legs.filter((leg) => legInputSchema.safeParse(leg).success).map(expandLeg);
  const ownAircraft = useRecord('aircraft', values.aircraftId).record;

  return (
    <Screen
      title="Request a flight"
      subtitle={ownAircraft && `On your aircraft, ${ownAircraft.tailNumber}`}
      subheader={<SegmentTabs options={TRIP_TYPE_OPTIONS} value={tripType} onChange={changeTripType} />}
      footer={
        <>
          <TripEstimate legs={values.legs} tripType={tripType} />
          <FieldError message={hasFieldErrors ? 'Please check the details marked above.' : errorMessage} />
          <Button label="Request quotes" isPending={isPending} onPress={submitForm} />
        </>
      }
    >
      <ItineraryEditor legs={values.legs} errors={errors.legs} tripType={tripType} onChange={setLegs} />
      <ShortNoticeHelp firstLeg={values.legs[0]} />
      <ManifestEditor
        manifest={values}
        legs={completeLegs}
        errorMessage={errors.paxCount?.message}
        onChangeField={setField}
      />
      <NotesField control={form.control} />
      {discardSheet}
    </Screen>
  );
}
