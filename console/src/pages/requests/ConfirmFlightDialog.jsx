import { flightConfirmationSchema } from '@aurelane/domain/flight';
import { formatTripLabel } from '@aurelane/domain/legFormat';
import { useNavigate } from 'react-router';

import { FieldSection, TextField } from '../../forms/fields';
import FormDialog from '../../forms/FormDialog';
import { allowBlankFbos, CrewFields, FboFields, getFboValues } from '../trips/dispatchFields';

const formSchema = allowBlankFbos(flightConfirmationSchema);

export default function ConfirmFlightDialog({ request: { userId, id: requestId, legs, clientName }, aircraft }) {
  const navigate = useNavigate();
  return (
    <FormDialog
      title="Confirm flight"
      description={`${clientName} is told at once. FBOs and crew can also be added later.`}
      size={760}
      operation="confirmFlight"
      schema={formSchema}
      defaultValues={{
        userId,
        requestId,
        tailNumber: aircraft?.tailNumber ?? '',
        crew: [],
        legs: legs.map(getFboValues),
      }}
      submitLabel="Confirm flight"
      successText="Flight confirmed."
      onSuccess={() => navigate(`/flights/${userId}/${requestId}`)}
    >
      <TextField name="tailNumber" label="Tail number" w={232} data-autofocus />
      {legs.map((leg, legIndex) => (
        <FieldSection key={legIndex} title={formatTripLabel([leg])}>
          <FboFields leg={leg} legIndex={legIndex} />
        </FieldSection>
      ))}
      <CrewFields />
    </FormDialog>
  );
}
