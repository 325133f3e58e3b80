import { convertInstantToDeviceTime } from '@aurelane/domain/dateFormat';
import { paymentResultSchema } from '@aurelane/domain/jetCard';
import { getLocalDate } from '@aurelane/domain/localTime';
import { formatAmount } from '@aurelane/domain/money';
import { Group } from '@mantine/core';
import { IoCheckmarkDoneOutline } from 'react-icons/io5';

import AccountLink from '../../components/AccountLink';
import InstantText from '../../components/InstantText';
import QueryTable from '../../components/QueryTable';
import { queryPendingTransfers } from '../../data/queries';
import DialogButton from '../../forms/DialogButton';
import { TextField } from '../../forms/fields';
import FormDialog from '../../forms/FormDialog';
import { useCurrentTime } from '../../hooks/useCurrentTime';

function SettlementButtons({ payment: { userId, id: paymentId, clientName, amountCents, currency } }) {
  const transfer = `${formatAmount(amountCents, currency)} from ${clientName}`;
  const today = getLocalDate(convertInstantToDeviceTime(useCurrentTime()));
  const getFormProps = (result) => ({
    operation: 'recordPayment',
    schema: paymentResultSchema,
    defaultValues: { userId, paymentId, ...result },
  });
  return (
    <Group gap="xs" justify="flex-end" wrap="nowrap">
      <DialogButton label="Not received" variant="default" size="xs">
        <FormDialog
          {...getFormProps({ status: 'failed' })}
          title="Close this transfer as unpaid?"
          description={`${transfer} is marked as failed, and they can pay again.`}
          submitLabel="Mark not received"
          successText="Transfer closed."
          isDestructive
        />
      </DialogButton>
      <DialogButton label="Received" size="xs">
        <FormDialog
          {...getFormProps({ status: 'paid', receivedDate: today })}
          title="Has this transfer arrived?"
          description={`Recording ${transfer} activates their card and issues a receipt. This can’t be undone.`}
          submitLabel="Mark received"
          successText="Card activated."
        >
          <TextField
            name="receivedDate"
            type="date"
            label="Received on"
            description="The member’s hours carry over if their card was still valid on this day."
            max={today}
          />
        </FormDialog>
      </DialogButton>
    </Group>
  );
}

const COLUMNS = [
  { header: 'Member', renderCell: (payment) => <AccountLink userId={payment.userId} name={payment.clientName} /> },
  { header: 'Plan', renderCell: (payment) => payment.planName },
  { header: 'Reference', renderCell: (payment) => payment.providerRef },
  { header: 'Started', renderCell: (payment) => <InstantText instant={payment.createdAt} /> },
  { header: 'Amount', isNumeric: true, renderCell: (payment) => formatAmount(payment.amountCents, payment.currency) },
  { header: 'Actions', isAction: true, renderCell: (payment) => <SettlementButtons payment={payment} /> },
];

export default function TransferTable() {
  return (
    <QueryTable
      query={queryPendingTransfers()}
      columns={COLUMNS}
      empty={{
        icon: IoCheckmarkDoneOutline,
        title: 'Nothing to settle',
        text: 'A transfer appears here when a member chooses to pay by bank.',
      }}
    />
  );
}
