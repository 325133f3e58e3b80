import { formatFullDate } from '@aurelane/domain/dateFormat';
import { formatHours, formatSignedHours } from '@aurelane/domain/hours';
import { cardAdjustmentSchema } from '@aurelane/domain/jetCard';
import { IoCardOutline } from 'react-icons/io5';

import CardPanel from './CardPanel';
import QueryTable from '../../components/QueryTable';
import { QueryResult } from '../../components/states';
import Summary from '../../components/Summary';
import { queryActiveCard, queryCardUsage } from '../../data/queries';
import { useFirstRecord } from '../../data/useRecords';
import DialogButton from '../../forms/DialogButton';
import { NumberField, TextField } from '../../forms/fields';
import FormDialog from '../../forms/FormDialog';
import { useNewId } from '../../hooks/useNewId';

const USAGE_COLUMNS = [
  { header: 'Entry', renderCell: (entry) => <Summary title={entry.title} detail={entry.detail} /> },
  { header: 'Date', renderCell: (entry) => formatFullDate(entry.date) },
  { header: 'Hours', isNumeric: true, renderCell: (entry) => formatSignedHours(entry.hours) },
  { header: 'Balance', isNumeric: true, renderCell: (entry) => formatHours(entry.balanceHours) },
];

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

export function CardUsageTable({ userId }) {
  return (
    <QueryTable
      query={queryCardUsage(userId)}
      columns={USAGE_COLUMNS}
      empty={{ icon: IoCardOutline, text: 'Members buy a jet card in the app.' }}
    />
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
