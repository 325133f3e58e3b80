import { formatHours } from '@aurelane/domain/hours';
import { formatPrice } from '@aurelane/domain/money';
import { formatCount } from '@aurelane/domain/text';
import { IoCardOutline } from 'react-icons/io5';

import PlanDialog from './PlanDialog';
import Chip from '../../components/Chip';
import QueryTable from '../../components/QueryTable';
import Summary from '../../components/Summary';
import { queryCardPlans } from '../../data/queries';
import DialogButton from '../../forms/DialogButton';

const COLUMNS = [
  { header: 'Plan', renderCell: (plan) => <Summary title={plan.name} detail={plan.description} /> },
  { header: 'Hours', isNumeric: true, renderCell: (plan) => formatHours(plan.hours) },
  { header: 'Hourly rate', isNumeric: true, renderCell: (plan) => formatPrice(plan.hourlyRateCents, plan.currency) },
  {
    header: 'Price with tax',
    isNumeric: true,
    renderCell: ({ price }) => formatPrice(price.totalCents, price.currency),
  },
  { header: 'Valid for', renderCell: (plan) => formatCount(plan.validityMonths, 'month') },
  {
    header: 'Status',
    renderCell: (plan) => (plan.isAvailable ? <Chip tone="success" label="On sale" /> : <Chip label="Not on sale" />),
  },
  {
    header: 'Actions',
    isAction: true,
    renderCell: (plan) => (
      <DialogButton label="Edit" variant="default" size="xs">
        <PlanDialog plan={plan} />
      </DialogButton>
    ),
  },
];

export default function PlanTable() {
  return (
    <QueryTable
      title="Jet card plans"
      action={
        <DialogButton label="New plan" variant="default" size="xs">
          <PlanDialog />
        </DialogButton>
      }
      query={queryCardPlans()}
      columns={COLUMNS}
      empty={{ icon: IoCardOutline, text: 'Add a plan, so that members can buy a card.' }}
    />
  );
}
