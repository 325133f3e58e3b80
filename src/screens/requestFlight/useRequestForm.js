import { createSubmissionSchema } from '@aurelane/domain/flightRequest';
import { getTripType } from '@aurelane/domain/leg';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { buildFormValues, conformLegs } from './requestDrafts';
import { useServices } from '../../context/ServicesContext';
import { usePassengers } from '../passengers/usePassengers';

// The schema is built for each validation, because the two-hour limit moves while the form is open.
function resolveSubmission(...resolverArguments) {
  return zodResolver(createSubmissionSchema(Date.now()))(...resolverArguments);
}

export function useRequestForm(draft) {
  const { createId } = useServices();
  const passengersResult = usePassengers();
  const [defaultValues] = useState(() => {
    // An earlier trip may name someone who has since been deleted.
    const isSaved = (passengerId) =>
      passengersResult.status !== 'ready' || passengersResult.records.some(({ id }) => id === passengerId);
    return buildFormValues(
      { ...draft, passengerIds: draft.passengerIds?.filter(isSaved) },
      draft.requestId ?? createId(),
    );
  });
  const [tripType, setTripType] = useState(() => getTripType(defaultValues.legs));
  // The legs after the first are kept for each trip type, so that switching tabs and back loses nothing.
  const [laterLegsByTripType, setLaterLegsByTripType] = useState({});
  const form = useForm({ resolver: resolveSubmission, defaultValues });
  const values = useWatch({ control: form.control });
  const { errors, isDirty, isSubmitted } = form.formState;

  function setField(name, value) {
    form.setValue(name, value, { shouldDirty: true });
    if (isSubmitted) {
      form.trigger();
    }
  }

  function changeTripType(nextTripType) {
    const [firstLeg, ...laterLegs] = values.legs;
    const savedLegs = { ...laterLegsByTripType, [tripType]: laterLegs };
    setLaterLegsByTripType(savedLegs);
    setTripType(nextTripType);
    setField('legs', conformLegs([firstLeg, ...(savedLegs[nextTripType] ?? laterLegs)], nextTripType));
  }

  const setLegs = (legs) => setField('legs', conformLegs(legs, tripType));
  return { form, values, errors, isDirty, tripType, changeTripType, setField, setLegs };
}
