import { maintenanceReferenceSchema, maintenanceWindowSchema } from '@aurelane/domain/aircraft';
import { getAirport } from '@aurelane/domain/airports';
import { formatClockTime, formatFullDate } from '@aurelane/domain/dateFormat';
import { Group } from '@mantine/core';
import { IoBuildOutline } from 'react-icons/io5';

import QueryTable from '../../components/QueryTable';
import Summary from '../../components/Summary';
import { queryMaintenanceWindows } from '../../data/queries';
import DialogButton from '../../forms/DialogButton';
import { FieldRow, LocalTimeField, TextField } from '../../forms/fields';
import FormDialog from '../../forms/FormDialog';
import { useNewId } from '../../hooks/useNewId';

function MaintenanceDialog({ aircraft, maintenanceWindow }) {
  const newId = useNewId();
  const { id: windowId = newId, description = '', startLocalTime = '', endLocalTime = '' } = maintenanceWindow ?? {};
  return (
    <FormDialog
      title={maintenanceWindow ? 'Edit maintenance' : 'Schedule maintenance'}
      description={`Times are local to ${getAirport(aircraft.homeIdent).name}.`}
      size={580}
      operation="saveMaintenanceWindow"
      schema={maintenanceWindowSchema}
      defaultValues={{
        userId: aircraft.ownerId,
        aircraftId: aircraft.id,
        windowId,
        description,
        startLocalTime,
        endLocalTime,
      }}
      submitLabel="Save maintenance"
      successText="Maintenance saved."
    >
      <TextField name="description" label="Work" description="The owner reads this." data-autofocus />
      <FieldRow>
        <LocalTimeField name="startLocalTime" label="Start" />
        <LocalTimeField name="endLocalTime" label="End" />
      </FieldRow>
    </FormDialog>
  );
}

function MaintenanceActions({ aircraft, maintenanceWindow }) {
  return (
    <Group gap="xs" justify="flex-end" wrap="nowrap">
      <DialogButton label="Edit" variant="default" size="xs">
        <MaintenanceDialog aircraft={aircraft} maintenanceWindow={maintenanceWindow} />
      </DialogButton>
      <DialogButton label="Remove" variant="default" size="xs">
        <FormDialog
          title="Remove this maintenance?"
          description={`“${maintenanceWindow.description}” leaves the owner’s calendar, and its dates become free.`}
          operation="deleteMaintenanceWindow"
          schema={maintenanceReferenceSchema}
          defaultValues={{ userId: aircraft.ownerId, windowId: maintenanceWindow.id }}
          submitLabel="Remove maintenance"
          successText="Maintenance removed."
          isDestructive
        />
      </DialogButton>
    </Group>
  );
}

export default function MaintenanceTable({ aircraft }) {
  const renderTime = (localTime) => (
    <Summary
      title={formatFullDate(localTime)}
      detail={`${formatClockTime(localTime)} at ${getAirport(aircraft.homeIdent).code}`}
    />
  );
  const columns = [
    { header: 'Work', renderCell: ({ description }) => description },
    { header: 'Start', renderCell: ({ startLocalTime }) => renderTime(startLocalTime) },
    { header: 'End', renderCell: ({ endLocalTime }) => renderTime(endLocalTime) },
    {
      header: 'Actions',
      isAction: true,
      renderCell: (row) => <MaintenanceActions aircraft={aircraft} maintenanceWindow={row} />,
    },
  ];
  const action = (
    <DialogButton label="Schedule maintenance" variant="default" size="xs">
      <MaintenanceDialog aircraft={aircraft} />
    </DialogButton>
  );
  return (
    <QueryTable
      title="Maintenance"
      action={action}
      query={queryMaintenanceWindows(aircraft)}
      columns={columns}
      empty={{ icon: IoBuildOutline, text: 'Schedule maintenance to keep flights off those dates.' }}
    />
  );
}
