import { requestDeclineSchema } from '@aurelane/domain/flightRequest';

import { MultilineField } from '../../forms/fields';
import FormDialog from '../../forms/FormDialog';

export default function DeclineRequestDialog({ request }) {
  return (
    <FormDialog
      title="Decline this request?"
      description="Its quotes close, and any reserved card hours are released."
      operation="declineFlightRequest"
      schema={requestDeclineSchema}
      defaultValues={{ userId: request.userId, requestId: request.id, reason: '' }}
      submitLabel="Decline request"
      successText="Request declined."
      isDestructive
    >
      <MultilineField
        name="reason"
        label="Reason"
        description={`${request.clientName} will read this.`}
        data-autofocus
      />
    </FormDialog>
  );
}
