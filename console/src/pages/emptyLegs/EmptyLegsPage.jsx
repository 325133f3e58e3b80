import { emptyLegReferenceSchema, isEmptyLegAvailable } from '@aurelane/domain/emptyLeg';
import { formatRoute, formatTripLabel } from '@aurelane/domain/legFormat';
import { formatTripPrice } from '@aurelane/domain/quote';
import { formatCount } from '@aurelane/domain/text';
import { IoAdd, IoPricetagOutline } from 'react-icons/io5';

import EmptyLegStatusChip from './EmptyLegStatusChip';
import PublishEmptyLegDialog from './PublishEmptyLegDialog';
import InstantText from '../../components/InstantText';
import Page from '../../components/Page';
import QueryTable from '../../components/QueryTable';
import Summary from '../../components/Summary';
import ViewTabs from '../../components/ViewTabs';
import { queryAllEmptyLegs, queryListedEmptyLegs } from '../../data/queries';
import DialogButton from '../../forms/DialogButton';
import FormDialog from '../../forms/FormDialog';
import { useCurrentTime, useMountTime } from '../../hooks/useCurrentTime';
import { DepartureSummary } from '../trips/tripColumns';

function WithdrawButton({ emptyLeg }) {
  return (
    <DialogButton
      label="Withdraw"
      variant="default"
      size="xs"
      isAvailable={isEmptyLegAvailable(emptyLeg, useCurrentTime())}
    >
      <FormDialog
        title="Withdraw this empty leg?"
        description={`Members will no longer see or book ${formatTripLabel([emptyLeg])}.`}
        operation="withdrawEmptyLeg"
        schema={emptyLegReferenceSchema}
        defaultValues={{ emptyLegId: emptyLeg.id }}
        submitLabel="Withdraw leg"
        successText="Empty leg withdrawn."
        isDestructive
      />
    </DialogButton>
  );
}

const COLUMNS = [
  {
    header: 'Route',
    renderCell: (leg) => <Summary title={formatRoute([leg])} detail={`${leg.from.city} to ${leg.to.city}`} />,
  },
  { header: 'Departure', renderCell: (leg) => <DepartureSummary leg={leg} /> },
  {
    header: 'Aircraft',
    renderCell: (leg) => <Summary title={leg.aircraftType} detail={formatCount(leg.seats, 'seat')} />,
  },
  { header: 'Price', isNumeric: true, renderCell: formatTripPrice },
  { header: 'Listed until (your time)', renderCell: (leg) => <InstantText instant={leg.expiresAt} /> },
  { header: 'Status', renderCell: (leg) => <EmptyLegStatusChip emptyLeg={leg} /> },
  { header: 'Actions', isAction: true, renderCell: (leg) => <WithdrawButton emptyLeg={leg} /> },
];
const EMPTY_STATE = { icon: IoPricetagOutline, text: 'Publish a repositioning flight to offer it to members.' };

export default function EmptyLegsPage() {
  const mountTime = useMountTime();
  const views = [
    {
      name: 'listed',
      label: 'Listed',
      content: <QueryTable query={queryListedEmptyLegs(mountTime)} columns={COLUMNS} empty={EMPTY_STATE} />,
    },
    {
      name: 'all',
      label: 'All',
      content: <QueryTable query={queryAllEmptyLegs()} columns={COLUMNS} empty={EMPTY_STATE} />,
    },
  ];
  return (
    <Page
      title="Empty legs"
      subtitle="Repositioning flights that only members see."
      actions={
        <DialogButton label="Publish empty leg" icon={IoAdd}>
          <PublishEmptyLegDialog />
        </DialogButton>
      }
    >
      <ViewTabs views={views} />
    </Page>
  );
}
