import { cardAdjustmentSchema } from '@aurelane/domain/jetCard';

import CardPanel from './CardPanel';
import { QueryResult } from '../../components/states';
import { queryActiveCard } from '../../data/queries';
import { useFirstRecord } from '../../data/useRecords';
import DialogButton from '../../forms/DialogButton';
import { NumberField, TextField } from '../../forms/fields';
import FormDialog from '../../forms/FormDialog';
import { useNewId } from '../../hooks/useNewId';

function AdjustHoursDialog({ userId }) {
  return (
    <FormDialog
      title="Adjust card hours"
      operation="adjustCardHours"
      schema={cardAdjustmentSchema}
      defaultValues={{ userId, entryId: useNewId(), hours: null, reason: '' }}
      submitLabel="Adjust hours"
      successText="Hours adjusted."
    >
      <NumberField
        name="hours"
        label="Hours"
        description="1.5 adds hours, and -1.5 removes them."
        allowNegative
        decimalScale={2}
        data-autofocus
      />
      <TextField name="reason" label="Reason" description="The member reads this in their usage history." />
    </FormDialog>
  );
}

export default function AccountCard({ userId }) {
  const action = (
    <DialogButton label="Adjust hours" variant="default" size="xs">
      <AdjustHoursDialog userId={userId} />
    </DialogButton>
  );
  return (
    <QueryResult result={useFirstRecord(queryActiveCard(userId))}>
      {(card) => <CardPanel card={card} action={action} />}
    </QueryResult>
  );
}
