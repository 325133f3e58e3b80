import { aircraftSchema } from '@aurelane/domain/aircraft';
import { OWNER_ROLES } from '@aurelane/domain/roles';
import { useNavigate } from 'react-router';

import { FieldRow, NumberField, TextField } from '../../forms/fields';
import FormDialog from '../../forms/FormDialog';
import { AccountField, AirportField } from '../../forms/searchFields';
import { useNewId } from '../../hooks/useNewId';

const BLANK_AIRCRAFT = { ownerId: null, tailNumber: '', type: '', homeIdent: null, openingHours: null };

export default function AircraftDialog({ aircraft }) {
  const navigate = useNavigate();
  const newId = useNewId();
  const { id: aircraftId = newId, ownerId, tailNumber, type, homeIdent, openingHours } = aircraft ?? BLANK_AIRCRAFT;
  const openAircraft = ({ userId }) => navigate(`/aircraft/${userId}/${aircraftId}`);
  return (
    <FormDialog
      title={aircraft ? 'Edit aircraft' : 'Add an aircraft'}
      operation="saveAircraft"
      schema={aircraftSchema}
      defaultValues={{ userId: ownerId, aircraftId, tailNumber, type, homeIdent, openingHours }}
      submitLabel="Save aircraft"
      successText="Aircraft saved."
      onSuccess={aircraft ? undefined : openAircraft}
    >
      {!aircraft && <AccountField name="userId" label="Owner" roles={OWNER_ROLES} data-autofocus />}
      <FieldRow>
        <TextField name="tailNumber" label="Tail number" data-autofocus />
        <TextField name="type" label="Aircraft type" />
      </FieldRow>
      <AirportField name="homeIdent" label="Home airport" />
      <NumberField
        name="openingHours"
        label="Opening hours"
        description="The airframe’s total time when it came under management"
        decimalScale={2}
      />
    </FormDialog>
  );
}
