import ItineraryEditor from './ItineraryEditor';
import PassengersCard from './PassengersCard';
import ShortNoticeHelp from './ShortNoticeHelp';
import TripEstimate from './TripEstimate';
import { useRequestForm } from './useRequestForm';
import { useSubmitRequest } from './useSubmitRequest';
import Button from '../../components/Button';
import FieldError from '../../components/FieldError';
import FormTextField from '../../components/FormTextField';
import SegmentTabs from '../../components/SegmentTabs';
import Screen from '../common/Screen';
import { useFormAction } from '../common/useAction';
import { useDiscardGuard } from '../common/useDiscardGuard';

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

  return (
    <Screen
      title="Request a flight"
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
      <PassengersCard values={values} errorMessage={errors.paxCount?.message} onChangeField={setField} />
      <FormTextField
        control={form.control}
        name="notes"
        label="Notes for operations"
        placeholder="Luggage, pets, catering, a car on arrival"
        multiline
      />
      {discardSheet}
    </Screen>
  );
}
